events:
  - id: sh-2026-10-07-kidal
    theater: sahel
    occurredAt: 2026-10-07T12:00:00Z
    timePrecision: day
    reportedAt: 2026-10-07T23:59:59Z
    title: Mali’s army and Russia’s Africa Corps retake Kidal
    summary: >-
      Days of air and ground attacks ended five months of control by the Azawad Liberation Front.
    locationName: Kidal
    severity: 4
    kind: ground
    impact:
      lat: 18.439
      lon: 1.409
      description: Kidal, Mali
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/amp/news/2026/10/6/tuareg-rebels-withdraw-from-strategic-town-of-kidal-in-northern-mali
        publishedAt: 2026-10-07T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1384802845
      license: CC BY-SA 4.0
