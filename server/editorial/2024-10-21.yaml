events:
  - id: sd-2024-10-21-il-76
    theater: sudan
    occurredAt: 2024-10-21T12:00:00Z
    timePrecision: day
    reportedAt: 2024-10-21T23:59:59Z
    title: Rapid Support Forces say they downed an Il-76 over North Darfur
    summary: >-
      The cargo plane crashed in North Darfur. The Rapid Support Forces said they hit it with a
      surface-to-air missile and hold its flight recorder; Russia said its diplomats were looking
      into the crash.
    locationName: North Darfur
    severity: 4
    kind: missile
    casualtiesText: killing its crew of two Russians and three Sudanese nationals
    impact:
      lat: 16.067
      lon: 25.467
      estimated: true
      description: North Darfur; exact position not reported
    hardware:
      - type: aircraft
        label: Ilyushin Il-76
        lat: 16.067
        lon: 25.467
        estimated: true
    sources:
      - outlet: Sudan Tribune
        url: https://sudantribune.com/article292339/
        publishedAt: 2024-10-21T23:59:59Z
      - outlet: AP
        url: https://apnews.com/article/sudan-cargo-jet-shot-down-russia-rsf-war-2ddf073f44918eacd3d09357f0d39529
        publishedAt: 2024-10-21T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1259457444
      license: CC BY-SA 4.0
