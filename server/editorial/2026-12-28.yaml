events:
  - id: rs-2026-12-28-mocha
    theater: red_sea
    occurredAt: 2026-12-28T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-28T23:59:59Z
    title: Houthi media report a Saudi airstrike on Mocha
    summary: >-
      The attack was reported by Saba, the news agency run by the Houthis. The group raised its
      casualty count the next day.
    locationName: Mocha
    severity: 3
    kind: airstrike
    casualtiesText: >-
      The Houthis update the death toll from the Saudi Arabian airstrike on Mocha, Yemen, to 37
      people killed
    impact:
      lat: 13.32
      lon: 43.25
      description: Mocha, Yemen
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/middle-east/houthi-run-saba-says-more-than-10-killed-reported-saudi-strike-yemens-mocha-2026-12-28/
        publishedAt: 2026-12-28T23:59:59Z
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/amp/news/2026/12/30/yemens-houthis-claim-attacks-on-saudi-energy-sites-warn-red-sea-ports
        publishedAt: 2026-12-29T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394004033
      license: CC BY-SA 4.0

  - id: wp-2026-12-28-eec1df0d
    theater: red_sea
    occurredAt: 2026-12-28T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-28T23:59:59Z
    title: Saudi Arabia intercepts three Houthi drones
    summary: >-
      The drones came from Houthi-held Yemen and were stopped in Saudi airspace.
    locationName: Saudi Arabia
    severity: 1
    kind: drone
    launch:
      lat: 15.35
      lon: 44.2
      estimated: true
      description: Launch site not reported; drawn from western Yemen
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/2026/12/28/yemeni-government-forces-advance-in-taiz-lahij-whats-the-latest
        publishedAt: 2026-12-28T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1393806711
      license: CC BY-SA 4.0

  - id: wp-2026-12-28-f8a353ed
    theater: red_sea
    occurredAt: 2026-12-28T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-28T23:59:59Z
    title: Houthis and government forces fight in Taiz
    summary: >-
      The Houthis clashed with the forces of Yemen’s recognised government, which has the support of
      the Saudi-led coalition.
    locationName: Taiz
    severity: 2
    kind: ground
    casualtiesText: At least three civilians are killed
    impact:
      lat: 13.579
      lon: 44.022
      description: Taiz, Yemen
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/2026/12/28/yemeni-government-forces-advance-in-taiz-lahij-whats-the-latest
        publishedAt: 2026-12-28T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1393806711
      license: CC BY-SA 4.0

  - id: sd-2026-12-28-metemma
    theater: sudan
    occurredAt: 2026-12-28T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-28T23:59:59Z
    title: Sudan’s army and the Rapid Support Forces clash in Metemma, Ethiopia
    summary: >-
      The two Sudanese sides fought in and around the town, in Ethiopia’s Amhara Region. The Amhara
      Fano National Movement gave a higher casualty count that has not been verified.
    locationName: Metemma
    severity: 2
    kind: ground
    casualtiesText: At least 23 civilians are killed and 33 others are injured
    impact:
      lat: 12.967
      lon: 36.2
      description: Metemma, Ethiopia
    sources:
      - outlet: Mereja
        url: https://mereja.com/index/840927
        publishedAt: 2026-12-28T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1393806711
      license: CC BY-SA 4.0

  - id: ua-2026-12-28-kyiv
    theater: ukraine
    occurredAt: 2026-12-28T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-28T23:59:59Z
    title: Russian drones hit Kyiv and Barvinkove
    summary: >-
      The capital and the Kharkiv Oblast town were both struck. DTEK said the attacks cut power
      across Kyiv Oblast.
    locationName: Kyiv
    severity: 4
    kind: drone
    casualtiesText: Eight people are killed
    launch:
      lat: 51.75
      lon: 36.017
      estimated: true
      description: Launch site not reported; drawn from western Russia
    impact:
      lat: 50.4
      lon: 30.54
      description: Kyiv, one of two places hit
    sources:
      - outlet: AFP via France 24
        url: https://www.france24.com/en/europe/20261228-russian-strikes-ukraine-kill-at-least-4-cut-power-kyiv-ahead-planned-holiday-ceasefire
        publishedAt: 2026-12-28T23:59:59Z
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/2026/12/28/russian-strikes-kill-8-in-ukraine-as-putin-confirms-missile-entered-finland
        publishedAt: 2026-12-28T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1393806711
      license: CC BY-SA 4.0

  - id: ua-2026-12-28-shostka
    theater: ukraine
    occurredAt: 2026-12-28T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-28T23:59:59Z
    title: Russian drone hits a bomb shelter in Shostka
    summary: >-
      A shelter in the Sumy Oblast town was struck in a Russian drone attack.
    locationName: Shostka
    severity: 3
    kind: drone
    casualtiesText: Three people are killed
    launch:
      lat: 51.75
      lon: 36.017
      estimated: true
      description: Launch site not reported; drawn from western Russia
    impact:
      lat: 51.867
      lon: 33.483
      description: Shostka, Sumy Oblast
    sources:
      - outlet: The Kyiv Independent
        url: https://kyivindependent.com/3-killed-after-russian-drone-strikes-entrance-to-shelter-in-shostka-officials-say/
        publishedAt: 2026-12-28T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1393806711
      license: CC BY-SA 4.0
