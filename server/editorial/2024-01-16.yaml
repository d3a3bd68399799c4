events:
  - id: rs-2024-01-16-bulk-carrier
    theater: red_sea
    occurredAt: 2024-01-16T11:00:00Z
    reportedAt: 2024-01-16T23:59:59Z
    title: Missile from Yemen hits a Greek-owned ship in the Red Sea
    summary: >-
      A missile from Houthi-held territory did minor damage to a bulk carrier’s hold, and the ship
      kept going. On the same day, US airstrikes destroyed four Houthi anti-ship missiles before
      they could be fired.
    locationName: Southern Red Sea
    severity: 3
    kind: missile
    launch:
      lat: 15.35
      lon: 44.2
      estimated: true
      description: Launch site not reported; drawn from western Yemen
    impact:
      lat: 16.095
      lon: 41.129
      estimated: true
      description: Red Sea, about 100 nautical miles northwest of Saleef
    sources:
      - outlet: BBC News
        url: https://www.bbc.co.uk/news/world-middle-east-67992600
        publishedAt: 2024-01-16T23:59:59Z
      - outlet: NGA report 2024-74
        url: https://msi.nga.mil/Piracy
        publishedAt: 2024-01-16T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1360237926
      license: CC BY-SA 4.0

  - id: ua-2024-01-16-kharkiv
    theater: ukraine
    occurredAt: 2024-01-16T12:00:00Z
    timePrecision: day
    reportedAt: 2024-01-16T23:59:59Z
    title: Russian missile strike hits homes in Kharkiv
    summary: >-
      A residential part of Kharkiv came under Russian missile fire.
    locationName: Kharkiv
    severity: 3
    kind: missile
    casualtiesText: Seventeen people are injured
    launch:
      lat: 51.75
      lon: 36.017
      estimated: true
      description: Launch site not reported; drawn from western Russia
    impact:
      lat: 49.992
      lon: 36.231
      description: Kharkiv, Ukraine
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/europe/russian-missiles-hit-ukraines-kharkiv-wounding-4-officials-say-2024-01-16/
        publishedAt: 2024-01-16T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1360237926
      license: CC BY-SA 4.0
