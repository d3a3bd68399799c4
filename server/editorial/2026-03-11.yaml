events:
  - id: ec-2026-03-11-goma
    theater: east_congo
    occurredAt: 2026-03-11T12:00:00Z
    timePrecision: day
    reportedAt: 2026-03-11T23:59:59Z
    title: Drones strike Goma, and M23 blames the government
    summary: >-
      The strikes set off a string of explosions in the city, which the M23 rebels hold.
    locationName: Goma
    severity: 3
    kind: drone
    casualtiesText: A United Nations aid worker from France is killed
    impact:
      lat: -1.679
      lon: 29.234
      description: Goma, DR Congo
    sources:
      - outlet: AP
        url: https://apnews.com/article/congo-goma-drone-attack-606b7feba8685436d1f757de65d4efce
        publishedAt: 2026-03-11T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1367199351
      license: CC BY-SA 4.0

  - id: ii-2026-03-11-mayuree-naree
    theater: israel_iran
    occurredAt: 2026-03-11T12:00:00Z
    timePrecision: day
    reportedAt: 2026-03-11T23:59:59Z
    title: Iranian missiles hit the Mayuree Naree at the Strait of Hormuz
    summary: >-
      Two missiles set the Thai-flagged bulk carrier on fire 11 nautical miles north of Oman.
    locationName: Strait of Hormuz
    severity: 3
    kind: missile
    casualtiesText: Twenty people are rescued and three are reported missing
    launch:
      lat: 29.417
      lon: 53.233
      estimated: true
      description: Launch site not reported; drawn from southern Iran
    impact:
      lat: 26.5
      lon: 56.45
      description: Strait of Hormuz, at the position in UKMTO report 019-26
    hardware:
      - type: ship
        label: Mayuree Naree
        lat: 26.5
        lon: 56.45
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/asia-pacific/thailand-says-3-crew-missing-after-ship-hit-by-projectiles-strait-hormuz-2026-03-11/
        publishedAt: 2026-03-11T23:59:59Z
      - outlet: UKMTO report 019-26
        url: https://www.ukmto.org/recent-incidents
        publishedAt: 2026-03-11T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1367199351
      license: CC BY-SA 4.0
