events:
  - id: ii-2026-03-02-f-15e
    theater: israel_iran
    occurredAt: 2026-03-02T12:00:00Z
    timePrecision: day
    reportedAt: 2026-03-02T23:59:59Z
    title: Kuwait downs three US F-15E jets by mistake
    summary: >-
      The fighters were on operations against Iran when Kuwaiti forces fired on them. US Central
      Command put the losses down to friendly fire.
    locationName: Kuwait
    severity: 4
    kind: other
    casualtiesText: All crew members survive
    interception:
      lat: 29.5
      lon: 47.75
      estimated: true
      description: Kuwait; exact position not reported
    hardware:
      - type: aircraft
        label: F-15E
        lat: 29.5
        lon: 47.75
        estimated: true
        side: United States
    sources:
      - outlet: ABC4 News
        url: https://abcnews4.com/news/nation-world/3-us-fighter-jets-f15e-strike-eagles-mistakenly-shot-down-by-kuwait-air-defenses-during-iran-attacks-operation-epic-fury-central-command-friendly-fire?teaserSource=trending
        publishedAt: 2026-03-02T23:59:59Z
      - outlet: CNN
        url: https://edition.cnn.com/2026/03/02/middleeast/us-kuwait-aircraft-crash-iran-intl-hnk
        publishedAt: 2026-03-02T23:59:59Z
      - outlet: Turkiye Today
        url: https://www.turkiyetoday.com/region/us-f-15-crashes-in-kuwait-3215419?s=1
        publishedAt: 2026-03-02T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1365393314
      license: CC BY-SA 4.0

  - id: ii-2026-03-02-kuwait-embassy
    theater: israel_iran
    occurredAt: 2026-03-02T12:00:00Z
    timePrecision: day
    reportedAt: 2026-03-02T23:59:59Z
    title: Iranian drones hit the US embassy in Kuwait
    summary: >-
      The embassy in Kuwait City was struck in an Iranian drone attack.
    locationName: Kuwait City
    severity: 3
    kind: drone
    launch:
      lat: 29.417
      lon: 53.233
      estimated: true
      description: Launch site not reported; drawn from southern Iran
    impact:
      lat: 29.292
      lon: 48.047
      description: US embassy, Kuwait City
    sources:
      - outlet: AFP via NDTV
        url: https://www.ndtv.com/world-news/iran-israel-war-clouds-of-smoke-seen-rising-from-us-embassy-in-kuwait-11157243
        publishedAt: 2026-03-02T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1365393314
      license: CC BY-SA 4.0

  - id: ii-2026-03-02-ras-tanura
    theater: israel_iran
    occurredAt: 2026-03-02T12:00:00Z
    timePrecision: day
    reportedAt: 2026-03-02T23:59:59Z
    title: Iranian attack shuts the Ras Tanura refinery
    summary: >-
      Missiles and drones started several large fires at the Saudi Aramco plant, and the Saudi
      authorities closed it.
    locationName: Ras Tanura
    severity: 3
    kind: missile
    launch:
      lat: 29.417
      lon: 53.233
      estimated: true
      description: Launch site not reported; drawn from southern Iran
    impact:
      lat: 26.65
      lon: 50.167
      description: Ras Tanura, Saudi Arabia
    sources:
      - outlet: The Caspian Post
        url: https://caspianpost.com/iran/iran-launches-missile-and-drone-strikes-on-saudi-aramco-oil-complex-video
        publishedAt: 2026-03-02T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1365393314
      license: CC BY-SA 4.0

  - id: ii-2026-03-02-su-24
    theater: israel_iran
    occurredAt: 2026-03-02T12:00:00Z
    timePrecision: day
    reportedAt: 2026-03-02T23:59:59Z
    title: Qatar says it downed two Iranian Su-24 jets
    summary: >-
      By the account of Qatar’s air force, both aircraft were brought down over the Persian Gulf.
    locationName: Persian Gulf
    severity: 4
    kind: other
    interception:
      lat: 26.0
      lon: 52.0
      estimated: true
      description: Persian Gulf; exact position not reported
    hardware:
      - type: aircraft
        label: Su-24
        lat: 26.0
        lon: 52.0
        estimated: true
        side: Iran
    sources:
      - outlet: AP
        url: https://apnews.com/article/iran-israel-us-03-02-2026-cb42936de1d8c261be8f30f11c6665fa
        publishedAt: 2026-03-02T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1365393314
      license: CC BY-SA 4.0

  - id: ua-2026-03-02-novorossiysk
    theater: ukraine
    occurredAt: 2026-03-02T12:00:00Z
    timePrecision: day
    reportedAt: 2026-03-02T23:59:59Z
    title: Ukrainian drones reportedly hit a Novorossiysk oil terminal
    summary: >-
      Besides the terminal, four residential buildings in the Russian port were reported damaged.
    locationName: Novorossiysk
    severity: 3
    kind: drone
    launch:
      lat: 49.698
      lon: 33.772
      estimated: true
      description: Launch site not reported; drawn from central Ukraine
    impact:
      lat: 44.717
      lon: 37.783
      description: Novorossiysk, Krasnodar Krai
    sources:
      - outlet: Kyiv Independent
        url: https://kyivindependent.com/ukrainian-drones-reportedly-strike-novorossiysk-oil-terminal-in-southern-russia/
        publishedAt: 2026-03-02T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1365393314
      license: CC BY-SA 4.0
