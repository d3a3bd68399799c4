events:
  - id: rs-2024-07-19-tel-aviv
    theater: red_sea
    occurredAt: 2024-07-19T12:00:00Z
    timePrecision: day
    reportedAt: 2024-07-19T23:59:59Z
    title: Houthis claim a drone strike on central Tel Aviv
    summary: >-
      An attack drone exploded in the city centre, close to the US embassy. The Houthis said it was
      theirs.
    locationName: Tel Aviv
    severity: 3
    kind: drone
    casualtiesText: At least one person is killed and ten others are injured
    launch:
      lat: 15.35
      lon: 44.2
      estimated: true
      description: Launch site not reported; drawn from western Yemen
    impact:
      lat: 32.08
      lon: 34.78
      description: Central Tel Aviv
    sources:
      - outlet: The Times of Israel
        url: https://www.timesofisrael.com/liveblog-july-19-2024/
        publishedAt: 2024-07-19T23:59:59Z
      - outlet: Axios
        url: https://www.axios.com/2024/07/19/tel-aviv-israel-explosion
        publishedAt: 2024-07-19T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1355761031
      license: CC BY-SA 4.0
