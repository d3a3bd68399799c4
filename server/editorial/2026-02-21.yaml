events:
  - id: ua-2026-02-21-votkinsk
    theater: ukraine
    occurredAt: 2026-02-21T12:00:00Z
    timePrecision: day
    reportedAt: 2026-02-21T23:59:59Z
    title: Ukrainian Flamingo missiles hit a plant in Votkinsk
    summary: >-
      The long-range cruise missiles reached the Votkinsk Machine Building Plant in Udmurtia. A gas
      processing plant in Samara Oblast was also hit.
    locationName: Votkinsk
    severity: 4
    kind: missile
    launch:
      lat: 49.698
      lon: 33.772
      estimated: true
      description: Launch site not reported; drawn from central Ukraine
    impact:
      lat: 57.05
      lon: 54.0
      description: Votkinsk, one of two sites hit
    hardware:
      - type: launcher
        label: FP-5 Flamingo
        lat: 49.698
        lon: 33.772
        estimated: true
        side: Ukraine
    sources:
      - outlet: The Telegraph
        url: https://www.telegraph.co.uk/world-news/2026/02/21/ukraine-strikes-long-range-missile-factory-russia/
        publishedAt: 2026-02-21T23:59:59Z
      - outlet: DW
        url: https://www.dw.com/en/ukraine-strikes-key-industrial-site-in-russia-ukraine-gains/a-76072701
        publishedAt: 2026-02-21T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1361624112
      license: CC BY-SA 4.0
