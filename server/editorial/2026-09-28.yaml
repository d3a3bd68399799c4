events:
  - id: mm-2026-09-28-kyauktaw
    theater: myanmar
    occurredAt: 2026-09-28T12:00:00Z
    timePrecision: day
    reportedAt: 2026-09-28T23:59:59Z
    title: Myanmar’s military bombs a market area in Kyauktaw
    summary: >-
      The airstrike was aimed at the Arakan Army, which holds the Rakhine State town.
    locationName: Kyauktaw
    severity: 3
    kind: airstrike
    casualtiesText: At least 50 people are killed and 58 others are injured
    impact:
      lat: 20.844
      lon: 92.968
      description: Kyauktaw, Rakhine State
    sources:
      - outlet: AFP via France 24
        url: https://www.france24.com/en/live-news/20260929-myanmar-airstrike-toll-hits-50-as-families-gather-dead
        publishedAt: 2026-09-28T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1378724244
      license: CC BY-SA 4.0
