events:
  - id: rs-2025-07-07-eternity-c
    theater: red_sea
    occurredAt: 2025-07-07T12:00:00Z
    timePrecision: day
    reportedAt: 2025-07-07T23:59:59Z
    title: Houthi boats and drones attack the Eternity C
    summary: >-
      Small craft fired rocket-propelled grenades at the Liberian-flagged ship 51 nautical miles
      west of Hodeidah. By the next morning it had lost propulsion.
    locationName: Southern Red Sea
    severity: 3
    kind: naval
    casualtiesText: >-
      At least four people are killed, two people are injured and two other people are missing
    impact:
      lat: 14.433
      lon: 42.15
      description: Red Sea, at the position in UKMTO report 027-25
    hardware:
      - type: ship
        label: Eternity C
        lat: 14.433
        lon: 42.15
    sources:
      - outlet: NOS
        url: https://nos.nl/artikel/2574098-opnieuw-schip-in-rode-zee-aangevallen-houthi-s-claimen-eerdere-aanval
        publishedAt: 2025-07-07T23:59:59Z
      - outlet: NOS
        url: https://nos.nl/artikel/2574293-schip-op-rode-zee-gezonken-na-aanval-door-houthi-s-bemanning-te-water
        publishedAt: 2025-07-07T23:59:59Z
      - outlet: UKMTO report 027-25
        url: https://www.ukmto.org/recent-incidents
        publishedAt: 2025-07-07T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1300282362
      license: CC BY-SA 4.0
