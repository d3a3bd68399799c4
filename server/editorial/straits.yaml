straits:
  - id: hormuz
    status: restricted
    changedAt: 2026-07-12T12:00:00Z
    note: >-
      Iran declared the strait closed on 12 July 2026, which the US disputes. Ships still try to
      pass, and attacks on at least eight tankers were reported on 17 December 2026.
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
      The Houthis declared a sea blockade of Saudi Arabia on 20 July 2026. On 31 December 2026 the
      Saudi-led coalition said they were mining the southern Red Sea.
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/middle-east/saudi-led-coalition-says-yemens-houthis-have-begun-laying-naval-mines-southern-2026-12-31/
        publishedAt: 2026-12-31T23:59:59Z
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
    changedAt: 2025-11-28T12:00:00Z
    note: >-
      No report gives the state of shipping. The latest, from 28 November 2025, is of explosions on
      two sanctioned tankers.
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/tanker-hit-by-blast-fire-north-turkeys-bosphorus-strait-agency-says-2025-11-28/
        publishedAt: 2025-11-28T23:59:59Z

  - id: kerch
    status: unknown
    changedAt: 2026-11-18T12:00:00Z
    note: >-
      No report gives the state of shipping. The latest, from 18 November 2026, is that Russia
      closed the Crimean Bridge after Ukrainian strikes.
    sources:
      - outlet: AP
        url: https://apnews.com/article/russia-ukraine-war-bridge-crimea-drones-missiles-df4b867cf8f70e88843d8fefea5d643c
        publishedAt: 2026-11-18T23:59:59Z
