events:
  - id: rs-2024-01-24-maersk-detroit
    theater: red_sea
    occurredAt: 2024-01-24T11:00:00Z
    reportedAt: 2024-01-24T23:59:59Z
    title: USS Gravely downs two missiles aimed at the Maersk Detroit
    summary: >-
      The Houthis fired three ballistic missiles at the US container ship Maersk Detroit, which had
      a US Navy escort. USS Gravely shot down two, and the third fell into the sea 100 metres from
      the ship.
    locationName: Gulf of Aden
    severity: 1
    kind: missile
    casualtiesText: There were no reported injuries
    launch:
      lat: 15.35
      lon: 44.2
      estimated: true
      description: Launch site not reported; drawn from western Yemen
    interception:
      lat: 12.572
      lon: 43.535
      estimated: true
      description: Gulf of Aden; position not reported, drawn at the ship
    impact:
      lat: 12.572
      lon: 43.535
      estimated: true
      description: In the sea, about 50 nautical miles south of Mocha
    hardware:
      - type: ship
        label: Maersk Detroit
        lat: 12.572
        lon: 43.535
        estimated: true
      - type: ship
        label: USS Gravely
        lat: 12.572
        lon: 43.535
        estimated: true
        side: United States
    sources:
      - outlet: NGA report 2024-87
        url: https://msi.nga.mil/Piracy
        publishedAt: 2024-01-24T23:59:59Z
    attribution:
      name: US National Geospatial-Intelligence Agency
      url: https://msi.nga.mil/Piracy
      license: Public domain
