events:
  - id: rs-2026-12-31-naval-mines
    theater: red_sea
    occurredAt: 2026-12-31T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-31T23:59:59Z
    title: Saudi-led coalition says it cleared 26 Houthi mines in the Red Sea
    summary: >-
      The coalition and Yemen’s recognised government accused the Houthis of mining the southern Red
      Sea. They said 26 mines were disarmed on shipping routes and four more washed up in Midi
      district.
    locationName: Southern Red Sea
    severity: 1
    kind: naval
    interception:
      lat: 16.25
      lon: 43.0
      estimated: true
      description: Southern Red Sea; position not reported, drawn at Midi district
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/middle-east/saudi-led-coalition-says-yemens-houthis-have-begun-laying-naval-mines-southern-2026-12-31/
        publishedAt: 2026-12-31T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394344704
      license: CC BY-SA 4.0

  - id: sd-2026-12-31-gedaref
    theater: sudan
    occurredAt: 2026-12-31T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-31T23:59:59Z
    title: Airstrike hits a hotel in Gedaref
    summary: >-
      A hotel in the Sudanese city was struck from the air.
    locationName: Gedaref
    severity: 3
    kind: airstrike
    casualtiesText: Three civilians, including an Al Jazeera cameraman, are killed
    impact:
      lat: 14.033
      lon: 35.383
      description: Gedaref, Sudan
    sources:
      - outlet: Sudan Tribune
        url: https://sudantribune.com/article/322974
        publishedAt: 2026-12-31T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394344704
      license: CC BY-SA 4.0
