events:
  - id: ua-2024-11-21-dnipro-oreshnik
    theater: ukraine
    occurredAt: 2024-11-21T12:00:00Z
    timePrecision: day
    reportedAt: 2024-11-21T23:59:59Z
    title: Russia hits Dnipro with what Putin calls a new Oreshnik missile
    summary: >-
      Vladimir Putin described the weapon as a new intermediate-range ballistic missile. Western
      officials had given the same class, after early reports wrongly called it intercontinental.
    locationName: Dnipro
    severity: 3
    kind: missile
    launch:
      lat: 51.75
      lon: 36.017
      estimated: true
      description: Launch site not reported; drawn from western Russia
    impact:
      lat: 48.468
      lon: 35.04
      description: Dnipro, Ukraine
    hardware:
      - type: launcher
        label: Oreshnik
        lat: 51.75
        lon: 36.017
        estimated: true
        side: Russia
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/europe/russia-launches-intercontinental-ballistic-missile-attack-ukraine-kyiv-says-2024-11-21/
        publishedAt: 2024-11-21T23:59:59Z
      - outlet: CBS News
        url: https://www.cbsnews.com/news/russia-ukraine-war-missiles-kyiv-claims-icbm-dnipro-after-atacams-strike/
        publishedAt: 2024-11-21T23:59:59Z
      - outlet: BBC News
        url: https://www.bbc.co.uk/news/live/c20726y20kvt?post=asset%3A47fd8644-8538-475d-a3cc-6f5714f0d191#post
        publishedAt: 2024-11-21T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1355646752
      license: CC BY-SA 4.0
