events:
  - id: rs-2024-01-12-us-uk-strikes
    theater: red_sea
    occurredAt: 2024-01-12T12:00:00Z
    timePrecision: day
    reportedAt: 2024-01-12T23:59:59Z
    title: US and UK strike Houthi sites in Yemen
    summary: >-
      The two countries answered attacks on Red Sea shipping with strikes on Houthi-held Yemen, and
      blasts were reported in Sanaa and Hodeidah.
    locationName: Sanaa
    severity: 4
    kind: airstrike
    casualtiesText: at least ten Houthi militants killed
    impact:
      lat: 15.355
      lon: 44.207
      description: Sanaa, one of two cities where blasts were reported
    sources:
      - outlet: BBC News
        url: https://www.bbc.co.uk/news/live/world-us-canada-67952029
        publishedAt: 2024-01-12T23:59:59Z
      - outlet: AP
        url: https://apnews.com/article/yemen-houthis-biden-retaliation-attacks-0804b93372cd5e874a0dd03513fe36a2
        publishedAt: 2024-01-12T23:59:59Z
      - outlet: Bloomberg
        url: https://www.bloomberg.com/news/articles/2024-01-11/uk-s-sunak-authorizes-joint-military-strikes-against-houthis
        publishedAt: 2024-01-12T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1250556471
      license: CC BY-SA 4.0

  - id: wp-2024-01-12-9f48d08f
    theater: red_sea
    occurredAt: 2024-01-12T12:00:00Z
    timePrecision: day
    reportedAt: 2024-01-12T23:59:59Z
    title: US says its warships fired Tomahawk missiles at Houthi sites
    summary: >-
      By the account of US officials, the missiles and jets went after more than a dozen sites. Air
      defences, arms stores and logistics hubs were said to be among them.
    severity: 4
    kind: missile
    sources:
      - outlet: AP
        url: https://apnews.com/article/yemen-houthis-biden-retaliation-attacks-0804b93372cd5e874a0dd03513fe36a2
        publishedAt: 2024-01-12T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1250556471
      license: CC BY-SA 4.0
