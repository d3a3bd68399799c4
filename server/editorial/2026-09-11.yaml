events:
  - id: rs-2026-09-11-perim
    theater: red_sea
    occurredAt: 2026-09-11T12:00:00Z
    timePrecision: day
    reportedAt: 2026-09-11T23:59:59Z
    title: Houthis seize Perim Island in Bab el-Mandeb
    summary: >-
      Government troops pulled out, leaving the Houthis with the land that overlooks the sea lane
      from the Red Sea to the Gulf of Aden.
    locationName: Perim Island
    severity: 4
    kind: ground
    impact:
      lat: 12.66
      lon: 43.42
      description: Perim Island, Yemen
    sources:
      - outlet: AFP via France 24
        url: https://www.france24.com/en/live-news/20260911-yemen-s-houthis-complete-takeover-of-bab-al-mandab-area-govt-official-to-afp
        publishedAt: 2026-09-11T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1374671355
      license: CC BY-SA 4.0
