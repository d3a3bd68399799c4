events:
  - id: sd-2025-10-26-el-fasher
    theater: sudan
    occurredAt: 2025-10-26T12:00:00Z
    timePrecision: day
    reportedAt: 2025-10-26T23:59:59Z
    title: Rapid Support Forces say they have captured El Fasher
    summary: >-
      The city had been the Sudanese army’s last stronghold in North Darfur.
    locationName: El Fasher
    severity: 4
    kind: ground
    impact:
      lat: 13.63
      lon: 25.35
      description: El Fasher, North Darfur
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/africa/sudans-rsf-says-it-captured-al-fashir-army-headquarters-2025-10-26/
        publishedAt: 2025-10-26T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1320349466
      license: CC BY-SA 4.0
