events:
  - id: ua-2026-11-17-crimean-bridge
    theater: ukraine
    occurredAt: 2026-11-17T12:00:00Z
    timePrecision: day
    reportedAt: 2026-11-17T23:59:59Z
    title: Ukrainian drones hit the Crimean Bridge for a second day
    summary: >-
      Russia again closed the bridge to vehicles. Open-source analysts reported that a road section
      damaged the day before had fallen into the Kerch Strait.
    locationName: Crimean Bridge
    severity: 3
    kind: drone
    casualtiesText: killing two people
    launch:
      lat: 49.698
      lon: 33.772
      estimated: true
      description: Launch site not reported; drawn from central Ukraine
    impact:
      lat: 45.309
      lon: 36.506
      description: Crimean Bridge, Kerch Strait
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/europe/ukraine-strikes-crimean-bridge-second-day-russia-pounds-kyiv-bridges-2026-11-17/
        publishedAt: 2026-11-17T23:59:59Z
      - outlet: Türkiye
        url: https://www.turkiyetoday.com/world/kerch-bridge-road-arch-reportedly-falls-into-sea-after-ukrainian-strikes-3232578
        publishedAt: 2026-11-17T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1386386802
      license: CC BY-SA 4.0
