events:
  - id: rs-2024-06-12-tutor
    theater: red_sea
    occurredAt: 2024-06-12T06:50:00Z
    reportedAt: 2024-06-12T23:59:59Z
    title: Houthi drone boat cripples the Tutor in the Red Sea
    summary: >-
      An uncrewed boat hit the bulk carrier’s stern about 67 nautical miles southwest of Hodeidah,
      and an airborne projectile followed. The ship lost power, took on water and sank six days
      later.
    locationName: Southern Red Sea
    severity: 4
    kind: naval
    casualtiesText: >-
      a crew member who was in the engine room at the time of the incident was unaccounted for
    impact:
      lat: 14.317
      lon: 41.9
      description: Red Sea, at the position in NGA report 2024-234
    hardware:
      - type: ship
        label: Tutor
        lat: 14.317
        lon: 41.9
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/middle-east/merchant-ship-hit-by-small-vessel-red-sea-ukmto-says-2024-06-12/
        publishedAt: 2024-06-12T23:59:59Z
      - outlet: NGA report 2024-234
        url: https://msi.nga.mil/Piracy
        publishedAt: 2024-06-12T23:59:59Z
      - outlet: AP
        url: https://apnews.com/article/houthi-rebels-ship-attack-red-sea-yemen-bfa7d321e55c5bb59b268b82ef3c56ba
        publishedAt: 2024-06-18T23:59:59Z
    attribution:
      name: US National Geospatial-Intelligence Agency
      url: https://msi.nga.mil/Piracy
      license: Public domain
