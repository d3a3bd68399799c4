events:
  - id: ii-2024-10-13-binyamina
    theater: israel_iran
    occurredAt: 2024-10-13T12:00:00Z
    timePrecision: day
    reportedAt: 2024-10-13T23:59:59Z
    title: Hezbollah drone strikes Binyamina
    summary: >-
      A drone sent by Hezbollah hit the Israeli town of Binyamina-Giv’at Ada.
    locationName: Binyamina
    severity: 3
    kind: drone
    casualtiesText: Four Israeli soldiers are killed and 61 others are injured
    launch:
      lat: 33.3
      lon: 35.5
      estimated: true
      description: Launch site not reported; drawn from southern Lebanon
    impact:
      lat: 32.522
      lon: 34.945
      description: Binyamina-Giv’at Ada, Israel
    sources:
      - outlet: Times of Israel
        url: https://www.timesofisrael.com/liveblog_entry/idf-says-four-soldiers-killed-51-wounded-in-hezbollah-drone-strike-near-binyamina/
        publishedAt: 2024-10-13T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1368234592
      license: CC BY-SA 4.0
