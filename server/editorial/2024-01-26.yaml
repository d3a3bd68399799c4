events:
  - id: wp-2024-01-27-dfc26954
    theater: red_sea
    occurredAt: 2024-01-26T16:42:00Z
    reportedAt: 2024-01-26T23:59:59Z
    title: Houthi missile sets the tanker Marlin Luanda on fire
    summary: >-
      A ballistic missile started a fire in one of the tanker’s holds, 60 nautical miles southeast
      of Aden. USS Carney, FS Alsace and INS Visakhapatnam helped the crew put it out, and the ship
      sailed on.
    locationName: Gulf of Aden
    severity: 3
    kind: missile
    casualtiesText: The fire was extinguished with no casualties
    launch:
      lat: 15.35
      lon: 44.2
      estimated: true
      description: Launch site not reported; drawn from western Yemen
    impact:
      lat: 12.067
      lon: 45.733
      description: Gulf of Aden, at the position in NGA report 2024-107
    hardware:
      - type: ship
        label: Marlin Luanda
        lat: 12.067
        lon: 45.733
      - type: ship
        label: USS Carney
        lat: 12.067
        lon: 45.733
        estimated: true
        side: United States
      - type: ship
        label: FS Alsace
        lat: 12.067
        lon: 45.733
        estimated: true
        side: France
      - type: ship
        label: INS Visakhapatnam
        lat: 12.067
        lon: 45.733
        estimated: true
        side: India
    sources:
      - outlet: CNN
        url: https://edition.cnn.com/2024/01/26/middleeast/oil-tanker-fire-houthi-missile-attack-gulf-aden-intl/index.html
        publishedAt: 2024-01-27T23:59:59Z
      - outlet: NGA report 2024-107
        url: https://msi.nga.mil/Piracy
        publishedAt: 2024-01-26T23:59:59Z
    attribution:
      name: US National Geospatial-Intelligence Agency
      url: https://msi.nga.mil/Piracy
      license: Public domain
