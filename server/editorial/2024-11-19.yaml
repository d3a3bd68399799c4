events:
  - id: ua-2024-11-19-bryansk-atacms
    theater: ukraine
    occurredAt: 2024-11-19T12:00:00Z
    timePrecision: day
    reportedAt: 2024-11-19T23:59:59Z
    title: Russia says Ukraine fired ATACMS missiles at Bryansk Oblast
    summary: >-
      The account comes from Russia’s defence ministry. Ukraine had not used the US-supplied
      ballistic missiles on Russian territory before.
    locationName: Bryansk Oblast
    severity: 2
    kind: missile
    launch:
      lat: 49.698
      lon: 33.772
      estimated: true
      description: Launch site not reported; drawn from central Ukraine
    impact:
      lat: 52.95
      lon: 33.4
      estimated: true
      description: Bryansk Oblast, the reported target; no hit or position reported
    hardware:
      - type: launcher
        label: ATACMS
        lat: 49.698
        lon: 33.772
        estimated: true
        side: Ukraine
    sources:
      - outlet: BBC News
        url: https://www.bbc.co.uk/news/articles/c0mzjm7knw7o
        publishedAt: 2024-11-19T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1259197362
      license: CC BY-SA 4.0
