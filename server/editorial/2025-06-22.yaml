events:
  - id: ii-2025-06-22-fordow
    theater: israel_iran
    occurredAt: 2025-06-22T12:00:00Z
    timePrecision: day
    reportedAt: 2025-06-22T23:59:59Z
    title: Trump says the US has bombed Fordow and Natanz
    summary: >-
      The US president named the two plants among several Iranian nuclear sites struck by the US Air
      Force.
    locationName: Fordow
    severity: 4
    kind: airstrike
    impact:
      lat: 34.884
      lon: 50.998
      description: Fordow enrichment plant, one of several sites named
    sources:
      - outlet: The Times of Israel
        url: https://www.timesofisrael.com/liveblog_entry/trump-announces-that-us-has-completed-successful-attack-on-three-iran-nuke-sites/
        publishedAt: 2025-06-22T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1357354945
      license: CC BY-SA 4.0
