events:
  - id: rs-2024-03-06-true-confidence
    theater: red_sea
    occurredAt: 2024-03-06T08:40:00Z
    reportedAt: 2024-03-06T23:59:59Z
    title: Crew abandons the True Confidence after a Houthi missile hit
    summary: >-
      A missile from Houthi-held Yemen set the bulk carrier alight about 50 nautical miles southwest
      of Aden. The crew left in lifeboats and the ship drifted, still burning.
    locationName: Gulf of Aden
    severity: 3
    kind: missile
    casualtiesText: >-
      Three crew members are reported as dead, with at least four additional crew members injured
    launch:
      lat: 15.35
      lon: 44.2
      estimated: true
      description: Launch site not reported; drawn from western Yemen
    impact:
      lat: 11.967
      lon: 44.517
      description: Gulf of Aden, at the position in NGA report 2024-149
    hardware:
      - type: ship
        label: True Confidence
        lat: 11.967
        lon: 44.517
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/middle-east/three-missing-bulk-carrier-off-yemen-after-incident-reported-shipping-source-2024-03-06/
        publishedAt: 2024-03-06T23:59:59Z
      - outlet: CNN
        url: https://www.cnn.com/2024/03/06/politics/crew-members-killed-houthi-attack/index.html
        publishedAt: 2024-03-06T23:59:59Z
      - outlet: NGA report 2024-149
        url: https://msi.nga.mil/Piracy
        publishedAt: 2024-03-06T23:59:59Z
    attribution:
      name: US National Geospatial-Intelligence Agency
      url: https://msi.nga.mil/Piracy
      license: Public domain
