events:
  - id: rs-2024-02-18-rubymar
    theater: red_sea
    occurredAt: 2024-02-18T20:00:00Z
    reportedAt: 2024-02-18T23:59:59Z
    title: Crew abandons the Rubymar after missiles hit it in Bab el-Mandeb
    summary: >-
      Houthi missiles hit the Rubymar, a bulk carrier under the flag of Belize, on its deck and
      beside its engine room, some 35 nautical miles south of Mokha. Another merchant ship took on
      its crew of 24 and its guards, and the Rubymar was left listing.
    locationName: Bab el-Mandeb
    severity: 3
    kind: missile
    launch:
      lat: 15.35
      lon: 44.2
      estimated: true
      description: Launch site not reported; drawn from western Yemen
    impact:
      lat: 12.486
      lon: 43.684
      estimated: true
      description: Bab el-Mandeb, at the approximate position in NGA report 2024-134
    hardware:
      - type: ship
        label: Rubymar
        lat: 12.486
        lon: 43.684
        estimated: true
    sources:
      - outlet: NGA report 2024-134
        url: https://msi.nga.mil/Piracy
        publishedAt: 2024-02-18T23:59:59Z
      - outlet: Times of India
        url: https://timesofindia.indiatimes.com/world/us/us-warns-of-environmental-disaster-from-cargo-ship-hit-by-huthi-rebels/amp_articleshow/107956608.cms
        publishedAt: 2024-02-24T23:59:59Z
    attribution:
      name: US National Geospatial-Intelligence Agency
      url: https://msi.nga.mil/Piracy
      license: Public domain
