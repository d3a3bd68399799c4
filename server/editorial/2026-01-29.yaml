events:
  - id: sh-2026-01-29-niamey-airport
    theater: sahel
    occurredAt: 2026-01-29T12:00:00Z
    timePrecision: day
    reportedAt: 2026-01-29T23:59:59Z
    title: Islamic State attacks the airport in Niamey
    summary: >-
      The militants went for the military side of Diori Hamani International Airport, in Niger’s
      capital.
    locationName: Niamey
    severity: 3
    kind: ground
    casualtiesText: injuring four soldiers but resulting in the deaths of 20 militants
    impact:
      lat: 13.482
      lon: 2.17
      description: Diori Hamani International Airport, Niamey
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/2026/1/29/niger-military-govt-says-france-benin-ivory-coast-behind-airport-attack
        publishedAt: 2026-01-29T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1345892499
      license: CC BY-SA 4.0
