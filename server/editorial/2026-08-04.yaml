events:
  - id: rs-2026-08-04-mocha-drone-boat
    theater: red_sea
    occurredAt: 2026-08-04T07:30:00Z
    reportedAt: 2026-08-05T23:59:59Z
    title: Ship reported sunk after a drone boat attack off Mocha
    summary: >-
      An uncrewed boat set the ship on fire 9 nautical miles southwest of Mocha, its security
      officer told UKMTO. The report names neither the ship nor the attacker.
    locationName: Southern Red Sea
    severity: 4
    kind: naval
    casualtiesText: The crew have been rescued by local authorities and are safe and well
    impact:
      lat: 13.2
      lon: 43.133
      description: Red Sea off Mocha, at the position in UKMTO report 105-26
    sources:
      - outlet: UKMTO report 105-26
        url: https://www.ukmto.org/recent-incidents
        publishedAt: 2026-08-05T23:59:59Z
    attribution:
      name: UKMTO
      url: https://www.ukmto.org/recent-incidents
      license: Open Government Licence v3.0
