events:
  - id: ua-2026-06-28-volgograd
    theater: ukraine
    occurredAt: 2026-06-28T12:00:00Z
    timePrecision: day
    reportedAt: 2026-06-28T23:59:59Z
    title: Ukrainian Flamingo missiles hit an arms plant in Volgograd
    summary: >-
      The Titan-Barrikady complex builds launchers for Yars and Iskander missiles. Another strike
      destroyed a Pantsir system in occupied Crimea.
    locationName: Volgograd
    severity: 4
    kind: missile
    casualtiesText: Authorities say ten people have been wounded
    launch:
      lat: 49.698
      lon: 33.772
      estimated: true
      description: Launch site not reported; drawn from central Ukraine
    impact:
      lat: 48.776
      lon: 44.587
      description: Titan-Barrikady complex, Volgograd
    hardware:
      - type: launcher
        label: FP-5 Flamingo
        lat: 49.698
        lon: 33.772
        estimated: true
        side: Ukraine
      - type: airDefence
        label: Pantsir
        lat: 45.3
        lon: 34.4
        estimated: true
        side: Russia
    sources:
      - outlet: The Telegraph
        url: https://www.telegraph.co.uk/world-news/2026/06/27/ukrainian-flamingos-strike-major-russian-missile-plant/
        publishedAt: 2026-06-28T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1362713154
      license: CC BY-SA 4.0
