events:
  - id: ua-2025-11-13-oryol
    theater: ukraine
    occurredAt: 2025-11-13T12:00:00Z
    timePrecision: day
    reportedAt: 2025-11-13T23:59:59Z
    title: Ukrainian Flamingo missiles and drones reportedly hit Oryol
    summary: >-
      Air defences brought down several of the drones. Flats and cars in the Russian city were
      damaged.
    locationName: Oryol
    severity: 3
    kind: missile
    launch:
      lat: 49.698
      lon: 33.772
      estimated: true
      description: Launch site not reported; drawn from central Ukraine
    interception:
      lat: 52.969
      lon: 36.069
      estimated: true
      description: Oryol area; position not reported, drawn at the city
    impact:
      lat: 52.969
      lon: 36.069
      description: Oryol, Russia
    hardware:
      - type: launcher
        label: FP-5 Flamingo
        lat: 49.698
        lon: 33.772
        estimated: true
        side: Ukraine
    sources:
      - outlet: The Kyiv Independent
        url: https://kyivindependent.com/explosions-in-russias-oryol-oblast-following-reported-ukrainian-missile-and-drone-attacks/
        publishedAt: 2025-11-13T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1322687952
      license: CC BY-SA 4.0
