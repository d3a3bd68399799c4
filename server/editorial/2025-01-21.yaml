events:
  - id: ec-2025-01-21-minova
    theater: east_congo
    occurredAt: 2025-01-21T12:00:00Z
    timePrecision: day
    reportedAt: 2025-01-21T23:59:59Z
    title: M23 seizes Minova
    summary: >-
      The fall of the Kalehe Territory town cut one of Goma’s main supply routes.
    locationName: Minova
    severity: 4
    kind: ground
    impact:
      lat: -1.707
      lon: 29.019
      description: Minova, Kalehe Territory
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/africa/congos-m23-rebels-seize-eastern-town-minova-2025-01-21/
        publishedAt: 2025-01-21T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1272612201
      license: CC BY-SA 4.0
