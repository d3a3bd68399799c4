events:
  - id: sd-2025-03-26-khartoum-airport
    theater: sudan
    occurredAt: 2025-03-26T12:00:00Z
    timePrecision: day
    reportedAt: 2025-03-26T23:59:59Z
    title: Sudan’s army retakes Khartoum airport
    summary: >-
      The army also took back state institutions in the capital that the Rapid Support Forces had
      held since earlier in the war.
    locationName: Khartoum
    severity: 4
    kind: ground
    impact:
      lat: 15.589
      lon: 32.553
      description: Khartoum International Airport
    sources:
      - outlet: Al Arabiya
        url: https://english.alarabiya.net/News/middle-east/2025/03/26/sudanese-army-surrounds-khartoum-airport-and-nearby-areas-military-sources-
        publishedAt: 2025-03-26T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1346958004
      license: CC BY-SA 4.0
