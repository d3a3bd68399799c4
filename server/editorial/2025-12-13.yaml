events:
  - id: sd-2025-12-13-kadugli
    theater: sudan
    occurredAt: 2025-12-13T12:00:00Z
    timePrecision: day
    reportedAt: 2025-12-13T23:59:59Z
    title: Rapid Support Forces drone hits a UN base in Kadugli
    summary: >-
      The base, in South Kordofan, held peacekeepers from Bangladesh.
    locationName: Kadugli
    severity: 3
    kind: drone
    casualtiesText: kills six Bangladeshi peacekeepers and injures eight others
    impact:
      lat: 11.017
      lon: 29.717
      description: Kadugli, South Kordofan
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/2025/12/13/bangladesh-peacekeepers-killed-attack-un-base-abyei-sudan
        publishedAt: 2025-12-13T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1365262563
      license: CC BY-SA 4.0
