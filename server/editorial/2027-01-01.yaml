events:
  - id: ii-2027-01-01-gaza-strip
    theater: israel_iran
    occurredAt: 2027-01-01T12:00:00Z
    timePrecision: day
    reportedAt: 2027-01-01T23:59:59Z
    title: Israel bombs and shells sites across the Gaza Strip
    summary: >-
      Israeli aircraft and artillery attacked throughout the territory.
    locationName: Gaza Strip
    severity: 4
    kind: airstrike
    casualtiesText: killing at least 20 Palestinians, including two children and a paramedic
    impact:
      lat: 31.515
      lon: 34.454
      estimated: true
      description: Gaza Strip; exact position not reported
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/liveblog/2027/1/1/iran-war-live-tehran-warns-of-immediate-response-as-trump-mulls-strikes?update=5297143
        publishedAt: 2027-01-01T23:59:59Z
      - outlet: BBC News
        url: https://www.bbc.com/news/articles/cmzxx0gyj8k0o
        publishedAt: 2027-01-01T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394500815
      license: CC BY-SA 4.0

  - id: ii-2027-01-01-mashhad
    theater: israel_iran
    occurredAt: 2027-01-01T12:00:00Z
    timePrecision: day
    reportedAt: 2027-01-01T23:59:59Z
    title: Israeli sources say a strike on Mashhad targeted Iran’s leader
    summary: >-
      The sources described the air force’s attack as an attempt on the life of the supreme leader,
      Mojtaba Khamenei.
    locationName: Mashhad
    severity: 3
    kind: airstrike
    impact:
      lat: 36.326
      lon: 59.543
      description: Mashhad, Iran
    sources:
      - outlet: Axios
        url: https://www.axios.com/2027/01/01/khameni-assassination-attempt-israel
        publishedAt: 2027-01-01T23:59:59Z
      - outlet: Reuters
        url: https://www.reuters.com/world/middle-east/israel-tried-assassinate-iran-supreme-leader-mojtaba-khamenei-axios-reports-2027-01-01/
        publishedAt: 2027-01-01T23:59:59Z
      - outlet: The Times of Israel
        url: https://www.timesofisrael.com/liveblog_entry/israel-tried-to-assassinate-irans-supreme-leader-mojtaba-khamenei/
        publishedAt: 2027-01-01T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394500815
      license: CC BY-SA 4.0

  - id: ii-2027-01-01-moab
    theater: israel_iran
    occurredAt: 2027-01-01T12:00:00Z
    timePrecision: day
    reportedAt: 2027-01-01T23:59:59Z
    title: US says it bombed Iran with a GBU-43/B MOAB
    summary: >-
      According to US Central Command, the targets were Iran’s nuclear programme, its military
      leaders and its launch sites.
    locationName: Iran
    severity: 3
    kind: airstrike
    sources:
      - outlet: Air & Space Forces Magazine
        url: https://www.airandspaceforces.com/us-israel-attack-iran-large-scale-airstrikes-renewing-conflict/
        publishedAt: 2027-01-01T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394500815
      license: CC BY-SA 4.0

  - id: ii-2027-01-01-tehran
    theater: israel_iran
    occurredAt: 2027-01-01T12:00:00Z
    timePrecision: day
    reportedAt: 2027-01-01T23:59:59Z
    title: US and Israel renew their attacks on Iran
    summary: >-
      The two countries struck several targets in Tehran. There were also reports of blasts in other
      cities, among them Isfahan, Mashhad and Qazvin.
    locationName: Tehran
    severity: 4
    kind: airstrike
    impact:
      lat: 35.689
      lon: 51.39
      description: Tehran, one of several cities where blasts were reported
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/2027/1/1/explosions-heard-in-tehran-mashhad-and-other-iranian-cities
        publishedAt: 2027-01-01T23:59:59Z
      - outlet: AP
        url: https://apnews.com/article/iran-us-strikes-explosions-3bc20ac4ffa4604c708d16c3c0dfce1a
        publishedAt: 2027-01-01T23:59:59Z
      - outlet: Reuters
        url: https://www.reuters.com/world/europe/iran-renews-threats-hit-global-economy-if-us-strikes-again-2027-01-01/
        publishedAt: 2027-01-01T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394500815
      license: CC BY-SA 4.0

  - id: ii-2027-01-01-tel-aviv
    theater: israel_iran
    occurredAt: 2027-01-01T12:00:00Z
    timePrecision: day
    reportedAt: 2027-01-01T23:59:59Z
    title: Iran attacks Israel, with blasts reported in Tel Aviv
    summary: >-
      Iran attacked on the day that the US and Israel resumed their strikes on it.
    locationName: Tel Aviv
    severity: 3
    kind: other
    impact:
      lat: 32.08
      lon: 34.78
      estimated: true
      description: Tel Aviv, where blasts were reported
    sources:
      - outlet: Al Jazeera
        url: https://aje.news/xmjeo3?update=5297889
        publishedAt: 2027-01-01T23:59:59Z
      - outlet: Al Jazeera
        url: https://aje.news/xmjeo3?update=5297921
        publishedAt: 2027-01-01T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394500815
      license: CC BY-SA 4.0

  - id: rs-2027-01-01-amran
    theater: red_sea
    occurredAt: 2027-01-01T12:00:00Z
    timePrecision: day
    reportedAt: 2027-01-01T23:59:59Z
    title: Houthi media report a Saudi airstrike on Amran
    summary: >-
      Houthi-run television said that Saudi Arabia struck the Yemeni city from the air.
    locationName: Amran
    severity: 3
    kind: airstrike
    casualtiesText: kills eleven people and injures 17
    impact:
      lat: 15.667
      lon: 43.95
      description: Amran, Yemen
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/middle-east/yemens-houthi-run-al-masirah-tv-says-11-killed-saudi-airstrike-north-sanaa-2027-01-01/
        publishedAt: 2027-01-01T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394500815
      license: CC BY-SA 4.0

  - id: rs-2027-01-01-taiz-governorate
    theater: red_sea
    occurredAt: 2027-01-01T12:00:00Z
    timePrecision: day
    reportedAt: 2027-01-01T23:59:59Z
    title: Yemen’s air force strikes the Houthis in Taiz Governorate
    summary: >-
      Houthi forces in the governorate were the target of five airstrikes.
    locationName: Taiz Governorate
    severity: 2
    kind: airstrike
    impact:
      lat: 13.567
      lon: 44.017
      estimated: true
      description: Taiz Governorate; exact position not reported
    sources:
      - outlet: Al Jazeera English
        url: https://www.aljazeera.com/news/liveblog/2027/1/1/iran-war-live-tehran-warns-of-immediate-response-as-trump-mulls-strikes?update=5296343
        publishedAt: 2027-01-01T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1394500815
      license: CC BY-SA 4.0
