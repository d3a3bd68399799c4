events:
  - id: rs-2024-01-15-gibraltar-eagle
    theater: red_sea
    occurredAt: 2024-01-15T13:05:00Z
    reportedAt: 2024-01-15T23:59:59Z
    updatedAt: 2024-01-15T23:59:59Z
    title: Missile strikes the Gibraltar Eagle in the Gulf of Aden
    summary: >-
      A ballistic missile launched from Houthi-held Yemen hit the US-owned cargo ship Gibraltar
      Eagle about 95 nautical miles from Aden. The ship sailed on.
    locationName: Gulf of Aden
    severity: 3
    kind: missile
    launch:
      lat: 14.8
      lon: 44.0
      estimated: true
      description: Launch site not reported; drawn from western Yemen
    impact: { lat: 12.5, lon: 46.817, description: Position given in NGA report 2024-77 }
    hardware:
      - { type: ship, label: Gibraltar Eagle, lat: 12.5, lon: 46.817 }
    sources:
      - outlet: AP
        url: https://apnews.com/article/houthis-us-yemen-israel-palestinians-gaza-fa2aefc86ae002e73081e6ac1b772610
        publishedAt: 2024-01-15T23:59:59Z
  - id: mm-2024-01-15-paletwa
    theater: myanmar
    occurredAt: 2024-01-15T12:00:00Z
    timePrecision: day
    reportedAt: 2024-01-15T23:59:59Z
    updatedAt: 2024-01-15T23:59:59Z
    title: Arakan Army captures Paletwa
    summary: Two months of fighting for the Chin State town ended with the Arakan Army in control.
    locationName: Paletwa
    severity: 4
    kind: ground
    impact: { lat: 21.3, lon: 92.85, description: Paletwa }
    hardware: []
    sources:
      - outlet: Irrawaddy
        url: https://www.irrawaddy.com/news/war-against-the-junta/arakan-army-declares-victory-in-paletwa-myanmars-chin-state.html
        publishedAt: 2024-01-15T23:59:59Z
