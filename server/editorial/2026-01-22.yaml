events:
  - id: mm-2026-01-22-bhamo
    theater: myanmar
    occurredAt: 2026-01-22T12:00:00Z
    timePrecision: day
    reportedAt: 2026-01-22T23:59:59Z
    title: Myanmar’s air force attacks a village in the Bhamo area
    summary: >-
      A fighter jet struck the village, which lies in Kachin State.
    locationName: Bhamo
    severity: 3
    kind: airstrike
    casualtiesText: killing 21 people and wounding 28 others
    impact:
      lat: 24.267
      lon: 97.233
      estimated: true
      description: A village near Bhamo; exact position not reported
    sources:
      - outlet: AP
        url: https://apnews.com/article/myanmar-airstrike-bhamo-hteelin-village-21-killed-7b8a56ad60d7d5282ac28f9681b751aa
        publishedAt: 2026-01-22T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1355332054
      license: CC BY-SA 4.0
