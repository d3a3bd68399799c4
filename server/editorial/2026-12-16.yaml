events:
  - id: rs-2026-12-16-lilac
    theater: red_sea
    occurredAt: 2026-12-16T12:00:00Z
    timePrecision: day
    reportedAt: 2026-12-16T23:59:59Z
    title: Tanker Lilac sinks off Djibouti in an attack blamed on the Houthis
    summary: >-
      The Dominica-flagged ship went down near Bab el-Mandeb. Djibouti’s coast guard led the search,
      with help from French forces.
    locationName: Bab el-Mandeb
    severity: 4
    kind: naval
    casualtiesText: Seven seafarers go missing
    impact:
      lat: 12.583
      lon: 43.333
      estimated: true
      description: Off Djibouti, near Bab el-Mandeb; exact position not reported
    hardware:
      - type: ship
        label: Lilac
        lat: 12.583
        lon: 43.333
        estimated: true
    sources:
      - outlet: Al Jazeera
        url: https://aje.news/5xvref?update=5252276
        publishedAt: 2026-12-16T23:59:59Z
      - outlet: Arab News
        url: https://www.arabnews.com/world/tanker-sinks-off-djibouti-allegedly-in-houthi-attack-3016747
        publishedAt: 2026-12-16T23:59:59Z
      - outlet: AP
        url: https://apnews.com/article/djibouti-saudi-oil-tanker-lilac-sinking-gulf-of-aden-bab-el-mandeb-red-sea-c2cf5500fe2f465c4c482bcc134e4cfc
        publishedAt: 2026-12-16T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1392795934
      license: CC BY-SA 4.0
