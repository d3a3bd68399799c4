straits:
  - id: hormuz
    status: restricted
    changedAt: 2026-07-12T12:00:00Z
    note: >-
      Iran declared the strait closed on 12 July 2026, which the US disputed. Attacks on at least
      eight tankers passing through it were reported on 17 December 2026.
    sources:
      - outlet: Al Jazeera and AFP
        url: https://www.aljazeera.com/news/2026/12/17/iran-attacks-most-tankers-in-single-day-since-start-of-war
        publishedAt: 2026-12-17T23:59:59Z
      - outlet: France 24
        url: https://www.france24.com/en/middle-east/20260712-live-us-attacks-iran-over-ship-being-hit-in-strait-of-hormuz
        publishedAt: 2026-07-12T23:59:59Z
      - outlet: Bloomberg
        url: https://www.bloomberg.com/news/articles/2026-07-12/hormuz-route-open-despite-iran-declaration-maritime-group-says
        publishedAt: 2026-07-12T23:59:59Z

  - id: bab_el_mandeb
    status: restricted
    changedAt: 2026-07-20T12:00:00Z
    note: >-
      The Houthis declared a sea blockade of Saudi Arabia on 20 July 2026, but denied closing the
      strait. On 31 December 2026 the Saudi-led coalition accused them of mining the southern Red
      Sea.
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/middle-east/saudi-led-coalition-says-yemens-houthis-have-begun-laying-naval-mines-southern-2026-12-31/
        publishedAt: 2026-12-31T23:59:59Z
      - outlet: DW
        url: https://www.dw.com/en/yemens-houthis-deny-they-closed-bab-al-mandeb-strait/live-78093040
        publishedAt: 2026-07-24T23:59:59Z
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/2026/7/20/yemens-houthis-declare-naval-blockade-of-saudi-arabia-what-to-know
        publishedAt: 2026-07-20T23:59:59Z

  - id: suez
    status: open
    changedAt: 2026-09-14T12:00:00Z
    note: >-
      On 14 September 2026, Maersk and Hapag-Lloyd said they would send more container ships through
      the canal.
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/business/maersk-hapag-lloyd-resume-further-services-through-suez-canal-2026-09-14/
        publishedAt: 2026-09-14T23:59:59Z

  - id: turkish_straits
    status: unknown
    changedAt: 2024-01-01T00:00:00Z
    note: No report in the archive gives the state of shipping here.

  - id: kerch
    status: unknown
    changedAt: 2024-01-01T00:00:00Z
    note: No report in the archive gives the state of shipping here.
