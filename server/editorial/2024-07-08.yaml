events:
  - id: ua-2024-07-08-okhmatdyt
    theater: ukraine
    occurredAt: 2024-07-08T12:00:00Z
    timePrecision: day
    reportedAt: 2024-07-08T23:59:59Z
    title: Russian missiles hit cities across Ukraine and a Kyiv hospital
    summary: >-
      Homes and civilian infrastructure were struck around the country. In Kyiv, the sites hit
      included Okhmatdyt, a children’s hospital.
    locationName: Kyiv
    severity: 5
    kind: missile
    casualtiesText: At least 47 people are killed and 189 others are injured
    launch:
      lat: 51.75
      lon: 36.017
      estimated: true
      description: Launch site not reported; drawn from western Russia
    impact:
      lat: 50.4
      lon: 30.54
      description: Kyiv, one of several cities hit
    sources:
      - outlet: BBC News
        url: https://www.bbc.com/news/articles/cl4y1pjk2dzo
        publishedAt: 2024-07-08T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1235584236
      license: CC BY-SA 4.0
