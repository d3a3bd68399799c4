events:
  - id: ii-2025-06-23-al-udeid
    theater: israel_iran
    occurredAt: 2025-06-23T12:00:00Z
    timePrecision: day
    reportedAt: 2025-06-23T23:59:59Z
    title: Qatar says it stopped Iran’s missile attack on Al Udeid Air Base
    summary: >-
      Iran’s Revolutionary Guards said they fired at the US base and at others in Iraq. Qatar said
      it intercepted every missile aimed at Al Udeid, and US officials said the base was not hit.
    locationName: Al Udeid Air Base
    severity: 1
    kind: missile
    casualtiesText: no injuries are reported
    launch:
      lat: 29.417
      lon: 53.233
      estimated: true
      description: Launch site not reported; drawn from southern Iran
    interception:
      lat: 25.119
      lon: 51.319
      estimated: true
      description: Qatar; position not reported, drawn at Al Udeid Air Base
    sources:
      - outlet: France 24
        url: https://www.france24.com/en/middle-east/20250623-live-trump-says-strikes-on-iran-inflicted-monumental-damage-to-tehran-s-nuclear-program
        publishedAt: 2025-06-23T23:59:59Z
      - outlet: Al Bawaba
        url: https://www.albawaba.com/news/qatar-intercepts-iranian-missile-strike-1607353
        publishedAt: 2025-06-23T23:59:59Z
      - outlet: Axios
        url: https://www.axios.com/2025/06/23/iran-retaliation-trump-israel-war
        publishedAt: 2025-06-23T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1341753005
      license: CC BY-SA 4.0
