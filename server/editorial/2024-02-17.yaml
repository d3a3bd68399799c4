events:
  - id: ua-2024-02-17-avdiivka
    theater: ukraine
    occurredAt: 2024-02-17T12:00:00Z
    timePrecision: day
    reportedAt: 2024-02-17T23:59:59Z
    title: Ukraine announces its withdrawal from Avdiivka
    summary: >-
      Oleksandr Syrskyi, the commander-in-chief, said all Ukrainian troops were leaving the city,
      which Russia had spent months trying to take.
    locationName: Avdiivka
    severity: 4
    kind: ground
    impact:
      lat: 48.145
      lon: 37.745
      description: Avdiivka, Ukraine
    sources:
      - outlet: The Kyiv Independent
        url: https://kyivindependent.com/syrskyi-withdraws-units-from-avdiivka/
        publishedAt: 2024-02-17T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1356283440
      license: CC BY-SA 4.0
