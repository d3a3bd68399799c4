events:
  - id: ec-2025-12-10-uvira
    theater: east_congo
    occurredAt: 2025-12-10T12:00:00Z
    timePrecision: day
    reportedAt: 2025-12-10T23:59:59Z
    title: Uvira falls to M23
    summary: >-
      The South Kivu city passed into the hands of the M23 rebels.
    locationName: Uvira
    severity: 4
    kind: ground
    impact:
      lat: -3.4
      lon: 29.15
      description: Uvira, South Kivu
    sources:
      - outlet: AP via ABC News
        url: https://abcnews.go.com/Business/wireStory/rwanda-backed-m23-rebels-seized-strategic-city-uvira-128273234
        publishedAt: 2025-12-10T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1362243746
      license: CC BY-SA 4.0

  - id: mm-2025-12-10-mrauk-u
    theater: myanmar
    occurredAt: 2025-12-10T12:00:00Z
    timePrecision: day
    reportedAt: 2025-12-10T23:59:59Z
    title: Myanmar’s military bombs a hospital in Mrauk U
    summary: >-
      A military airstrike hit a hospital in the Rakhine State town.
    locationName: Mrauk U
    severity: 3
    kind: airstrike
    casualtiesText: At least 34 people are killed and 80 more injured
    impact:
      lat: 20.59
      lon: 93.191
      description: Mrauk U, Rakhine State
    sources:
      - outlet: AP via ABC News
        url: https://abcnews.go.com/International/wireStory/nighttime-airstrike-hospital-leaves-34-dead-80-injured-128309919
        publishedAt: 2025-12-10T23:59:59Z
      - outlet: BBC News
        url: https://www.bbc.com/news/articles/cqxq3lg2gwxo
        publishedAt: 2025-12-10T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1362243746
      license: CC BY-SA 4.0
