events:
  - id: ii-2024-04-13-iran-attacks-israel
    theater: israel_iran
    occurredAt: 2024-04-13T12:00:00Z
    timePrecision: day
    reportedAt: 2024-04-13T23:59:59Z
    title: Iran and its allies send hundreds of drones and missiles at Israel
    summary: >-
      Counting drones and cruise missiles together, 400 to 500 were fired. Besides Iran itself, they
      came from Yemen, Syria, Iraq and southern Lebanon.
    locationName: Israel
    severity: 5
    kind: drone
    launch:
      lat: 34.55
      lon: 46.717
      estimated: true
      description: Iran, one of five reported origins; drawn from western Iran
    impact:
      lat: 31.0
      lon: 35.0
      estimated: true
      description: Israel, the reported target; no hit or position reported
    sources:
      - outlet: ABC News
        url: http://web.archive.org/web/20240609110921/https://abcnews.go.com/International/live-updates/israel-gaza-hamas-war/us-officials-think-there-will-be-400-to-500-drones-missiles-launched-109207939?id=108860743
        publishedAt: 2024-04-13T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1364705987
      license: CC BY-SA 4.0
