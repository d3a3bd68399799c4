events:
  - id: ua-2024-09-18-toropets
    theater: ukraine
    occurredAt: 2024-09-18T12:00:00Z
    timePrecision: day
    reportedAt: 2024-09-18T23:59:59Z
    title: Ukrainian drone attack blows up an arms depot in Toropets
    summary: >-
      Monitoring stations registered the blast at the Russian depot as an earthquake. Schools were
      shut and residents were told to leave.
    locationName: Toropets
    severity: 3
    kind: drone
    launch:
      lat: 49.698
      lon: 33.772
      estimated: true
      description: Launch site not reported; drawn from central Ukraine
    impact:
      lat: 56.5
      lon: 31.721
      description: Weapons depot in Toropets, Tver Oblast
    sources:
      - outlet: The Guardian
        url: https://www.theguardian.com/world/2024/sep/18/ukraine-drone-attack-on-russian-arms-depot-toropets
        publishedAt: 2024-09-18T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1310267040
      license: CC BY-SA 4.0
