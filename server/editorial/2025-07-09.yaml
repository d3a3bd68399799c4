events:
  - id: rs-2025-07-09-eternity-c-sinks
    theater: red_sea
    occurredAt: 2025-07-09T12:00:00Z
    timePrecision: day
    reportedAt: 2025-07-09T23:59:59Z
    title: Eternity C goes down two days after a Houthi attack
    summary: >-
      UKMTO was told that the ship, attacked on 7 July, had sunk. Rescuers were still searching for
      members of its crew.
    locationName: Southern Red Sea
    severity: 4
    kind: naval
    casualtiesText: >-
      At least four people are killed, seven others are rescued and fourteen are reported missing
    impact:
      lat: 14.7
      lon: 42.433
      description: Red Sea, at the sinking position in UKMTO report 027-25
    hardware:
      - type: ship
        label: Eternity C
        lat: 14.7
        lon: 42.433
    sources:
      - outlet: The Guardian
        url: https://www.theguardian.com/world/2025/jul/09/rescuers-search-for-crew-of-cargo-ship-eternity-c-that-sank-after-being-attacked-in-red-sea
        publishedAt: 2025-07-09T23:59:59Z
      - outlet: UKMTO report 027-25
        url: https://www.ukmto.org/recent-incidents
        publishedAt: 2025-07-09T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1301478342
      license: CC BY-SA 4.0
