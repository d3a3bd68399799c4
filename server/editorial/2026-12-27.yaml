events:
  - id: ii-2026-12-27-beqaa-valley
    theater: israel_iran
    occurredAt: 2026-12-27T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-27T23:59:59Z
    title: Israel strikes Hezbollah sites in the Beqaa Valley
    summary: >-
      The airstrikes were aimed at the group’s infrastructure in Lebanon. One target was a building
      in Nabi Chit.
    locationName: Nabi Chit
    severity: 4
    kind: airstrike
    impact:
      lat: 33.872
      lon: 36.113
      description: Nabi Chit, one of the sites hit in the Beqaa Valley
    sources:
      - outlet: The Guardian
        url: https://www.theguardian.com/world/2026/dec/27/israel-escalates-military-action-in-lebanon-with-airstrikes-aimed-at-hezbollah
        publishedAt: 2026-12-27T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1393650408
      license: CC BY-SA 4.0

  - id: ii-2026-12-27-dahieh
    theater: israel_iran
    occurredAt: 2026-12-27T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-27T23:59:59Z
    title: Three airstrikes hit a building in Dahieh, Beirut
    summary: >-
      All three strikes were aimed at one building. Sources in the Israeli media denied that Israel
      was behind them.
    locationName: Beirut
    severity: 3
    kind: airstrike
    impact:
      lat: 33.85
      lon: 35.51
      description: Dahieh, Beirut
    sources:
      - outlet: Al Jazeera
        url: https://aje.news/9cu07l?update=5282349
        publishedAt: 2026-12-27T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1393650408
      license: CC BY-SA 4.0

  - id: rs-2026-12-27-jeddah
    theater: red_sea
    occurredAt: 2026-12-27T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-27T23:59:59Z
    title: Houthi missile hits a power station in Jeddah
    summary: >-
      The missile struck one of the Saudi plant’s transformers.
    locationName: Jeddah
    severity: 3
    kind: missile
    launch:
      lat: 15.35
      lon: 44.2
      estimated: true
      description: Launch site not reported; drawn from western Yemen
    impact:
      lat: 21.543
      lon: 39.173
      description: Jeddah, Saudi Arabia
    sources:
      - outlet: Middle East Eye
        url: https://www.middleeasteye.net/live-blog/live-blog-update/houthis-hit-power-station-jeddah-saudi-arabia
        publishedAt: 2026-12-27T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1393650408
      license: CC BY-SA 4.0

  - id: rs-2026-12-27-taiz
    theater: red_sea
    occurredAt: 2026-12-27T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-27T23:59:59Z
    title: Ballistic missile lands near Taiz, with the attacker disputed
    summary: >-
      The Houthis blamed Saudi Arabia for the strike. Yemen’s recognised government blamed the
      Houthis.
    locationName: Taiz
    severity: 3
    kind: missile
    casualtiesText: At least 18 people are killed
    impact:
      lat: 13.579
      lon: 44.022
      estimated: true
      description: Near Taiz; exact position not reported
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/middle-east/eleven-killed-saudi-strike-yemen-houthi-run-tv-reports-2026-12-27/
        publishedAt: 2026-12-27T23:59:59Z
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/2026/12/27/chk-houthis-launch-14-ballistic-missiles-drones-towards-yemens-taiz
        publishedAt: 2026-12-27T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1393650408
      license: CC BY-SA 4.0
