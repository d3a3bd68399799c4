events:
  - id: ec-2025-01-27-goma
    theater: east_congo
    occurredAt: 2025-01-27T12:00:00Z
    timePrecision: day
    reportedAt: 2025-01-27T23:59:59Z
    title: M23 says it has captured Goma
    summary: >-
      The Congolese government said it still held the airport and other key sites, and that Rwandan
      soldiers were in the city. The two countries’ forces traded fire at the border.
    locationName: Goma
    severity: 4
    kind: ground
    impact:
      lat: -1.679
      lon: 29.234
      description: Goma, North Kivu
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/2025/1/27/declaration-of-war-m23-rebels-claim-to-have-captured-key-dr-congo-city
        publishedAt: 2025-01-27T23:59:59Z
      - outlet: BBC
        url: https://www.bbc.com/news/articles/c0qwlkydxxko
        publishedAt: 2025-01-27T23:59:59Z
      - outlet: DW
        url: https://www.dw.com/en/dr-congo-says-rwanda-army-in-goma/a-71422564
        publishedAt: 2025-01-27T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1362400958
      license: CC BY-SA 4.0
