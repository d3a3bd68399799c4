events:
  - id: rs-2024-02-06-star-nasia
    theater: red_sea
    occurredAt: 2024-02-06T11:00:00Z
    reportedAt: 2024-02-06T23:59:59Z
    title: US says it downed one of three missiles fired at the Star Nasia
    summary: >-
      US Central Command said the Houthis fired three ballistic missiles at the bulk carrier. One
      exploded close enough to do minor damage, one fell into the sea, and USS Laboon shot down the
      third.
    locationName: Gulf of Aden
    severity: 3
    kind: missile
    casualtiesText: minor damage but no injuries
    launch:
      lat: 15.35
      lon: 44.2
      estimated: true
      description: Launch site not reported; drawn from western Yemen
    interception:
      lat: 11.983
      lon: 44.483
      estimated: true
      description: Gulf of Aden; position not reported, drawn at the ship
    impact:
      lat: 11.983
      lon: 44.483
      description: Gulf of Aden, at the position in NGA report 2024-113
    hardware:
      - type: ship
        label: Star Nasia
        lat: 11.983
        lon: 44.483
      - type: ship
        label: USS Laboon
        lat: 11.983
        lon: 44.483
        estimated: true
        side: United States
    sources:
      - outlet: NGA report 2024-113
        url: https://msi.nga.mil/Piracy
        publishedAt: 2024-02-06T23:59:59Z
    attribution:
      name: US National Geospatial-Intelligence Agency
      url: https://msi.nga.mil/Piracy
      license: Public domain
