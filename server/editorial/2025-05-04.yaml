events:
  - id: rs-2025-05-04-ben-gurion-airport
    theater: red_sea
    occurredAt: 2025-05-04T12:00:00Z
    timePrecision: day
    reportedAt: 2025-05-04T23:59:59Z
    title: Missile from Yemen lands near Ben Gurion Airport
    summary: >-
      A ballistic missile fired from Houthi-held territory reached central Israel and came down
      close to the airport.
    locationName: Ben Gurion Airport
    severity: 3
    kind: missile
    casualtiesText: injuring eight people
    launch:
      lat: 15.35
      lon: 44.2
      estimated: true
      description: Launch site not reported; drawn from western Yemen
    impact:
      lat: 32.009
      lon: 34.883
      estimated: true
      description: Near Ben Gurion Airport; exact position not reported
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/middle-east/israeli-military-says-working-intercepting-missile-launched-yemen-2025-05-04/
        publishedAt: 2025-05-04T23:59:59Z
      - outlet: The Telegraph
        url: https://www.telegraph.co.uk/world-news/2025/05/04/houthi-missile-strikes-israel-main-airport/
        publishedAt: 2025-05-04T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1293584522
      license: CC BY-SA 4.0

  - id: sd-2025-05-04-port-sudan
    theater: sudan
    occurredAt: 2025-05-04T12:00:00Z
    timePrecision: day
    reportedAt: 2025-05-04T23:59:59Z
    title: Rapid Support Forces drones attack Port Sudan’s airport
    summary: >-
      Drones went for the airport, which has both civilian and military use, and damaged an
      ammunition store at Osman Digna Air Base.
    locationName: Port Sudan
    severity: 4
    kind: drone
    casualtiesText: causing damage but no casualties
    impact:
      lat: 19.433
      lon: 37.234
      description: Port Sudan’s international airport
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/2025/5/4/sudans-rsf-carries-out-drone-attack-near-port-sudan-airport-army
        publishedAt: 2025-05-04T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1293584522
      license: CC BY-SA 4.0
