events:
  - id: sh-2024-07-27-tinzaouaten
    theater: sahel
    occurredAt: 2024-07-27T12:00:00Z
    timePrecision: day
    reportedAt: 2024-07-27T23:59:59Z
    title: Tuareg rebels claim a blow to Mali and Wagner at Tinzaouaten
    summary: >-
      The Tuareg coalition CSP-PSD said it fought Mali’s army and the Wagner Group at the edge of
      the town.
    locationName: Tinzaouaten
    severity: 2
    kind: ground
    casualtiesText: >-
      CSP-PSD claimed to have killed and wounded dozens of Malian Armed Forces soldiers and Wagner
      Group mercenaries
    impact:
      lat: 19.949
      lon: 2.968
      estimated: true
      description: Outskirts of Tinzaouaten, Mali; exact position not reported
    sources:
      - outlet: VOA
        url: https://www.golosameriki.com/a/v-mali-pogibli-rossijskie-naemniki-chvk-vagner-/7715902.html
        publishedAt: 2024-07-27T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1356571600
      license: CC BY-SA 4.0
