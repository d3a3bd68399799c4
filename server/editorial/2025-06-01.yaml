events:
  - id: sh-2025-06-01-timbuktu-airport
    theater: sahel
    occurredAt: 2025-06-01T12:00:00Z
    timePrecision: day
    reportedAt: 2025-06-01T23:59:59Z
    title: JNIM seizes a Malian base and attacks Timbuktu Airport
    summary: >-
      The militants took an army base close to Burkina Faso and also attacked the airport, which
      hosts Wagner Group forces.
    locationName: Timbuktu
    severity: 4
    kind: ground
    casualtiesText: >-
      militants seize a Malian Armed Forces base near the border with Burkina Faso, killing more
      than 30 Malian troops
    impact:
      lat: 16.73
      lon: -3.007
      description: Timbuktu Airport, one of two sites attacked
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/africa/insurgents-overrun-mali-base-killing-dozens-soldiers-sources-say-2025-06-02/
        publishedAt: 2025-06-01T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1310968113
      license: CC BY-SA 4.0

  - id: ua-2025-06-01-air-bases
    theater: ukraine
    occurredAt: 2025-06-01T12:00:00Z
    timePrecision: day
    reportedAt: 2025-06-01T23:59:59Z
    title: Ukraine says its drones hit warplanes at four Russian air bases
    summary: >-
      By Ukraine’s count, at least 40 aircraft were destroyed or damaged, strategic bombers among
      them.
    locationName: Russia
    severity: 4
    kind: drone
    sources:
      - outlet: BBC News
        url: https://www.bbc.com/news/live/cgrg7kelk45t
        publishedAt: 2025-06-01T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1310968113
      license: CC BY-SA 4.0
