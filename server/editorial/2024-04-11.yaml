events:
  - id: mm-2024-04-11-myawaddy
    theater: myanmar
    occurredAt: 2024-04-11T12:00:00Z
    timePrecision: day
    reportedAt: 2024-04-11T23:59:59Z
    title: Karen National Union and its allies take Myawaddy
    summary: >-
      Myanmar’s military lost the town after a three-day battle, then bombed it from the air. More
      than 1,000 residents crossed into Thailand.
    locationName: Myawaddy
    severity: 4
    kind: ground
    impact:
      lat: 16.688
      lon: 98.508
      description: Myawaddy, Kayin State
    sources:
      - outlet: CNN
        url: https://www.cnn.com/2024/04/11/asia/myanmar-myawaddy-knu-military-junta-intl-hnk/index.html
        publishedAt: 2024-04-11T23:59:59Z
      - outlet: Radio Free Asia
        url: https://www.rfa.org/english/news/myanmar/residents-flee-myawaddy-04102024054612.html
        publishedAt: 2024-04-11T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1218707346
      license: CC BY-SA 4.0
