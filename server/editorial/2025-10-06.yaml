events:
  - id: mm-2025-10-06-chaung-u
    theater: myanmar
    occurredAt: 2025-10-06T12:00:00Z
    timePrecision: day
    reportedAt: 2025-10-06T23:59:59Z
    title: Strike hits a festival and protest in Chaung-U
    summary: >-
      People in the Sagaing Region town had gathered for a festival and to protest against Myanmar’s
      junta.
    locationName: Chaung-U
    severity: 3
    kind: other
    casualtiesText: >-
      More than 40 people are killed, including children, and about 80 others are injured
    impact:
      lat: 21.958
      lon: 95.276
      description: Chaung-U, Sagaing Region
    sources:
      - outlet: ABC News
        url: https://www.abc.net.au/news/2025-10-08/dozens-killed-in-myanmar-military-strike-on-festival/105868620
        publishedAt: 2025-10-06T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1318868399
      license: CC BY-SA 4.0
