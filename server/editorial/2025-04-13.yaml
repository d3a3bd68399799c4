events:
  - id: ua-2025-04-13-sumy
    theater: ukraine
    occurredAt: 2025-04-13T12:00:00Z
    timePrecision: day
    reportedAt: 2025-04-13T23:59:59Z
    title: Two Russian Iskander missiles hit the centre of Sumy
    summary: >-
      The ballistic missiles, armed with cluster munitions, came down on Palm Sunday. Russia’s
      defence ministry said its target was a military gathering.
    locationName: Sumy
    severity: 3
    kind: missile
    casualtiesText: killing at least 35 people and wounding 117 others
    launch:
      lat: 51.75
      lon: 36.017
      estimated: true
      description: Launch site not reported; drawn from western Russia
    impact:
      lat: 50.912
      lon: 34.803
      description: Central Sumy
    hardware:
      - type: launcher
        label: Iskander-M
        lat: 51.75
        lon: 36.017
        estimated: true
        side: Russia
    sources:
      - outlet: ABC News
        url: https://abcnews.go.com/International/russian-missile-strike-ukraines-sumy-kills-mayor/story?id=120759230
        publishedAt: 2025-04-13T23:59:59Z
      - outlet: BBC News
        url: https://www.bbc.co.uk/news/live/cd02zgrd3nnt
        publishedAt: 2025-04-13T23:59:59Z
      - outlet: AP
        url: https://apnews.com/article/russia-ukraine-war-attack-sumy-trump-c798e420e87f1ef25af4f01f80128aa6
        publishedAt: 2025-04-13T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1331805359
      license: CC BY-SA 4.0
