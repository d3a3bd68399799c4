events:
  - id: mm-2024-12-09-maungdaw
    theater: myanmar
    occurredAt: 2024-12-09T12:00:00Z
    timePrecision: day
    reportedAt: 2024-12-09T23:59:59Z
    title: Arakan Army says it has captured Maungdaw
    summary: >-
      The Rakhine State town would give the group the whole of Myanmar’s border with Bangladesh.
    locationName: Maungdaw
    severity: 4
    kind: ground
    impact:
      lat: 20.817
      lon: 92.367
      description: Maungdaw, Rakhine State
    sources:
      - outlet: AP News
        url: https://apnews.com/article/myanmar-arakan-army-border-maungdaw-680c84094241949fe3fa36c4c49e67de
        publishedAt: 2024-12-09T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1358134668
      license: CC BY-SA 4.0
