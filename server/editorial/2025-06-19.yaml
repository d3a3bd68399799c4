events:
  - id: ii-2025-06-19-soroka
    theater: israel_iran
    occurredAt: 2025-06-19T12:00:00Z
    timePrecision: day
    reportedAt: 2025-06-19T23:59:59Z
    title: Iranian missile hits Soroka hospital in Beersheba
    summary: >-
      The hospital was one of four sites struck in central and southern Israel. Iran said its target
      was a military and intelligence centre nearby.
    locationName: Beersheba
    severity: 4
    kind: missile
    casualtiesText: injuring at least 240 people
    launch:
      lat: 34.55
      lon: 46.717
      estimated: true
      description: Launch site not reported; drawn from western Iran
    impact:
      lat: 31.259
      lon: 34.801
      description: Soroka Medical Center, one of four sites hit
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/2025/6/19/israel-attacks-irans-arak-nuclear-reactor-as-iran-strikes-israeli-hospital
        publishedAt: 2025-06-19T23:59:59Z
      - outlet: AP
        url: https://apnews.com/article/israel-iran-attacks-nuclear-news-06-19-2025-b508817b78ed8d2f6067c1516215cf94
        publishedAt: 2025-06-19T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1353848566
      license: CC BY-SA 4.0
