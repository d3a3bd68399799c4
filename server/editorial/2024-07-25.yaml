events:
  - id: mm-2024-07-25-lashio
    theater: myanmar
    occurredAt: 2024-07-25T12:00:00Z
    timePrecision: day
    reportedAt: 2024-07-25T23:59:59Z
    title: Myanmar rebels say they have taken Lashio, which the junta denies
    summary: >-
      The Myanmar National Democratic Alliance Army claimed Lashio, home to a major regional
      military base, and the gem-mining town of Mogok. The military government rejected both claims.
    locationName: Lashio
    severity: 4
    kind: ground
    impact:
      lat: 22.933
      lon: 97.75
      description: Lashio, one of two towns claimed
    sources:
      - outlet: AP
        url: https://apnews.com/article/myanmar-mogok-lashio-shan-kokang-taang-mndaa-e1d1b94abde78ac8048ca39ffbf2d341
        publishedAt: 2024-07-25T23:59:59Z
      - outlet: VOA
        url: https://www.voanews.com/a/myanmar-junta-ethnic-armed-group-claim-control-of-military-regional-hq-/7712322.html
        publishedAt: 2024-07-25T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1361192376
      license: CC BY-SA 4.0
