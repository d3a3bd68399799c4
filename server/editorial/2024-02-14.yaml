events:
  - id: ua-2024-02-14-tsezar-kunikov
    theater: ukraine
    occurredAt: 2024-02-14T12:00:00Z
    timePrecision: day
    reportedAt: 2024-02-14T23:59:59Z
    title: Ukraine says it sank the Tsezar Kunikov off Crimea
    summary: >-
      By Ukraine’s account, the Russian ship went down off Katsiveli. Footage seems to show sea
      drones hitting it.
    locationName: Black Sea off Katsiveli
    severity: 4
    kind: naval
    impact:
      lat: 44.396
      lon: 33.971
      estimated: true
      description: Off Katsiveli, Crimea; exact position not reported
    hardware:
      - type: ship
        label: Tsezar Kunikov
        lat: 44.396
        lon: 33.971
        estimated: true
        side: Russia
    sources:
      - outlet: RFE/RL
        url: https://www.svoboda.org/a/ukraina-nanesla-udar-po-rossiyskomu-desantnomu-korablyu-tsezarj-kunikov-/32818938.html
        publishedAt: 2024-02-14T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1317931908
      license: CC BY-SA 4.0
