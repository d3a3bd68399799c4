events:
  - id: rs-2026-12-30-saudi-interceptions
    theater: red_sea
    occurredAt: 2026-12-30T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-30T23:59:59Z
    title: Saudi-led coalition intercepts Houthi cruise missiles and drones
    summary: >-
      Two cruise missiles and two drones were stopped on their way to Saudi Arabia.
    severity: 1
    kind: missile
    sources:
      - outlet: Middle East Monitor
        url: https://www.middleeastmonitor.com/20261230-saudi-led-coalition-intercepts-2-houthi-drones-2-cruise-missiles-targeting-saudi-arabia/
        publishedAt: 2026-12-30T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394198375
      license: CC BY-SA 4.0

  - id: rs-2026-12-30-taiz
    theater: red_sea
    occurredAt: 2026-12-30T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-30T23:59:59Z
    title: Houthi ballistic missile hits Taiz
    summary: >-
      The Houthis fired a ballistic missile into the Yemeni city.
    locationName: Taiz
    severity: 3
    kind: missile
    casualtiesText: Multiple civilians are killed or wounded
    impact:
      lat: 13.579
      lon: 44.022
      description: Taiz, Yemen
    sources:
      - outlet: Arab News
        url: https://www.arabnews.com/middle-east/houthi-missile-kills-civilians-in-taiz-as-yemeni-forces-press-offensive-3018278
        publishedAt: 2026-12-30T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394198375
      license: CC BY-SA 4.0

  - id: ua-2026-12-30-four-cities
    theater: ukraine
    occurredAt: 2026-12-30T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-30T23:59:59Z
    title: Ukraine reports Russian attacks on four cities
    summary: >-
      Regional officials named Kyiv, Kharkiv, Odesa and Kryvyi Rih, and said their utilities had
      been disrupted.
    locationName: Kharkiv
    severity: 4
    kind: other
    casualtiesText: >-
      Ukrainian regional authorities report that Russian attacks have killed at least eight
      civilians, injured dozens more
    impact:
      lat: 49.992
      lon: 36.231
      description: Kharkiv, one of four cities hit
    sources:
      - outlet: CNN
        url: https://edition.cnn.com/2026/12/30/europe/russia-strikes-ukraine-power-new-year-ceasefire-intl-hnk
        publishedAt: 2026-12-30T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394198375
      license: CC BY-SA 4.0

  - id: ua-2026-12-30-lgov
    theater: ukraine
    occurredAt: 2026-12-30T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-30T23:59:59Z
    title: Kursk’s governor reports a Ukrainian strike on Lgov
    summary: >-
      Alexander Khinshtein, who governs Russia’s Kursk Oblast, said Ukraine struck the town.
    locationName: Lgov
    severity: 3
    kind: other
    casualtiesText: Alexander Khinshtein reports at least 18 deaths and over 40 injuries
    impact:
      lat: 51.667
      lon: 35.267
      description: Lgov, Kursk Oblast
    sources:
      - outlet: The Kyiv Independent
        url: https://kyivindependent.com/russian-governor-claims-ukrainian-attack-on-kursk-oblast-killed-18-injured-40/
        publishedAt: 2026-12-30T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394198375
      license: CC BY-SA 4.0
