events:
  - id: ii-2026-12-26-beirut
    theater: israel_iran
    occurredAt: 2026-12-26T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-26T23:59:59Z
    title: Israel strikes Hezbollah’s chief of staff south of Beirut
    summary: >-
      Israel’s air force attacked Mohammad Ali Sharf just outside the Lebanese capital.
    locationName: Beirut
    severity: 3
    kind: airstrike
    casualtiesText: kills Mohammad Ali Sharf, Hezbollah's chief of staff
    impact:
      lat: 33.898
      lon: 35.506
      estimated: true
      description: Just south of Beirut; exact position not reported
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/middle-east/israeli-military-says-it-struck-senior-hezbollah-member-2026-12-26/
        publishedAt: 2026-12-26T23:59:59Z
      - outlet: The Times of Israel
        url: https://www.timesofisrael.com/idf-strikes-hezbollahs-latest-military-chief-in-lebanon-believes-he-was-likely-killed/
        publishedAt: 2026-12-26T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394399677
      license: CC BY-SA 4.0

  - id: ii-2026-12-26-gaza-city
    theater: israel_iran
    occurredAt: 2026-12-26T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-26T23:59:59Z
    title: Israeli airstrike targets a senior Hamas figure in Gaza City
    summary: >-
      The target, Shakib Baher al-Aweiwi, belonged to the leadership of the group’s West Bank
      command.
    locationName: Gaza City
    severity: 3
    kind: airstrike
    casualtiesText: >-
      Shakib Baher al-Aweiwi, a senior Hamas militant who served as a member of the group's
      leadership bureau in the occupied West Bank command, is assassinated
    impact:
      lat: 31.517
      lon: 34.45
      description: Gaza City
    sources:
      - outlet: Palestine Chronicle
        url: https://www.palestinechronicle.com/israel-assassinates-senior-hamas-leader-kills-two-more-palestinians-in-gaza/
        publishedAt: 2026-12-26T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394399677
      license: CC BY-SA 4.0

  - id: rs-2026-12-26-riyadh
    theater: red_sea
    occurredAt: 2026-12-26T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-26T23:59:59Z
    title: Houthi missile is intercepted, and its debris falls on Riyadh
    summary: >-
      Fragments came down in the Saudi city after the missile was stopped.
    locationName: Riyadh
    severity: 2
    kind: missile
    casualtiesText: killed two women, an Egyptian and a Syrian, and injures 24 other people
    launch:
      lat: 15.35
      lon: 44.2
      estimated: true
      description: Launch site not reported; drawn from western Yemen
    interception:
      lat: 24.633
      lon: 46.717
      estimated: true
      description: Riyadh area; position not reported, drawn at the city
    impact:
      lat: 24.633
      lon: 46.717
      estimated: true
      description: Riyadh, where debris fell; exact position not reported
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/middle-east/two-women-killed-by-shrapnel-intercepted-houthi-missile-riyadh-region-saudi-2026-12-26/
        publishedAt: 2026-12-26T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394399677
      license: CC BY-SA 4.0

  - id: rs-2026-12-26-taiz-school
    theater: red_sea
    occurredAt: 2026-12-26T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-26T23:59:59Z
    title: Houthi drone reportedly hits a school in Taiz
    summary: >-
      A school in the Yemeni city was struck in a Houthi drone attack.
    locationName: Taiz
    severity: 3
    kind: drone
    casualtiesText: Seven people are killed and 60 others are injured
    impact:
      lat: 13.579
      lon: 44.022
      description: Taiz, Yemen
    sources:
      - outlet: The Guardian
        url: https://www.theguardian.com/world/2026/dec/26/houthi-drone-strike-reportedly-kills-seven-at-school-in-yemeni-city-of-taiz
        publishedAt: 2026-12-26T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394399677
      license: CC BY-SA 4.0

  - id: ua-2026-12-26-ceasefire-ends
    theater: ukraine
    occurredAt: 2026-12-26T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-26T23:59:59Z
    title: Russia attacks three Ukrainian cities as the Christmas truce ends
    summary: >-
      Kyiv, Sloviansk and Zaporizhzhia came under attack once the ceasefire brokered by the US had
      run out.
    locationName: Kyiv
    severity: 4
    kind: other
    casualtiesText: Five people are killed and more than 20 others are injured
    impact:
      lat: 50.4
      lon: 30.54
      description: Kyiv, one of three cities hit
    sources:
      - outlet: ABC News
        url: https://abcnews.com/International/russian-strikes-kill-2-injure-20-ukraine-after/story?id=139184448
        publishedAt: 2026-12-26T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394399677
      license: CC BY-SA 4.0
