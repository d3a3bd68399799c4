events:
  - id: ec-2025-02-16-bukavu
    theater: east_congo
    occurredAt: 2025-02-16T12:00:00Z
    timePrecision: day
    reportedAt: 2025-02-16T23:59:59Z
    title: M23 takes the centre of Bukavu, residents and officials say
    summary: >-
      People in South Kivu’s capital reported that the rebels, who have Rwanda’s backing, were in
      control of the city centre.
    locationName: Bukavu
    severity: 4
    kind: ground
    impact:
      lat: -2.506
      lon: 28.861
      description: Bukavu, South Kivu
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/2025/2/16/dr-congos-m23-rebels-enter-centre-of-strategic-city-bukavu-report
        publishedAt: 2025-02-16T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1288477316
      license: CC BY-SA 4.0
