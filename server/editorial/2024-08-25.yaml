events:
  - id: sh-2024-08-25-barsalogho
    theater: sahel
    occurredAt: 2024-08-25T12:00:00Z
    timePrecision: day
    reportedAt: 2024-08-25T23:59:59Z
    title: JNIM gunmen attack Barsalogho in Burkina Faso
    summary: >-
      Fighters of JNIM, a jihadist group tied to al-Qaeda, opened fire on people in Barsalogho
      Department.
    locationName: Barsalogho Department
    severity: 3
    kind: ground
    casualtiesText: At least 400 people are killed and over 300 others are injured
    impact:
      lat: 13.419
      lon: -1.056
      estimated: true
      description: Barsalogho Department; exact position not reported
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/africa/suspected-jihadists-kill-hundreds-burkina-faso-attack-2024-08-27/
        publishedAt: 2024-08-25T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1273133776
      license: CC BY-SA 4.0
