events:
  - id: rs-2024-10-01-missile-hits-ship
    theater: red_sea
    occurredAt: 2024-10-01T04:15:00Z
    reportedAt: 2024-10-01T23:59:59Z
    title: Missile damages a merchant ship northwest of Hodeidah
    summary: >-
      The ship’s master told UKMTO of a missile attack 97 nautical miles from the Yemeni port. The
      report names neither the ship nor the attacker.
    locationName: Southern Red Sea
    severity: 3
    kind: missile
    casualtiesText: All crew are reported safe
    impact:
      lat: 15.617
      lon: 41.433
      description: Red Sea, at the position in UKMTO report 125-24
    sources:
      - outlet: UKMTO report 125-24
        url: https://www.ukmto.org/recent-incidents
        publishedAt: 2024-10-01T23:59:59Z
    attribution:
      name: UKMTO
      url: https://www.ukmto.org/recent-incidents
      license: Open Government Licence v3.0

  - id: ii-2024-10-01-ain-al-hilweh
    theater: israel_iran
    occurredAt: 2024-10-01T12:00:00Z
    timePrecision: day
    reportedAt: 2024-10-01T23:59:59Z
    title: Israel strikes Sidon’s Ain al-Hilweh refugee camp
    summary: >-
      The strike was aimed at Munir al-Maqdah of the Al-Aqsa Martyrs’ Brigades.
    locationName: Sidon
    severity: 3
    kind: airstrike
    impact:
      lat: 33.561
      lon: 35.376
      description: Sidon, Lebanon
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/liveblog/2024/10/1/israel-attacks-lebanon-live-israelis-launch-ground-operation-in-lebanon?update=3212788
        publishedAt: 2024-10-01T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1263466177
      license: CC BY-SA 4.0

  - id: ii-2024-10-01-damascus
    theater: israel_iran
    occurredAt: 2024-10-01T12:00:00Z
    timePrecision: day
    reportedAt: 2024-10-01T23:59:59Z
    title: Blasts in Damascus as Syria intercepts drones or missiles
    summary: >-
      Syria’s military engaged several drones or missiles above the capital. Some exploded in the
      Mezzeh neighbourhood.
    locationName: Damascus
    severity: 3
    kind: other
    casualtiesText: killing three people and injuring nine others
    interception:
      lat: 33.517
      lon: 36.3
      estimated: true
      description: Over Damascus; exact position not reported
    impact:
      lat: 33.503
      lon: 36.258
      description: Mezzeh, Damascus
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/liveblog/2024/10/1/israel-attacks-lebanon-live-israelis-launch-ground-operation-in-lebanon?update=3212792
        publishedAt: 2024-10-01T23:59:59Z
      - outlet: AFP via Barron's
        url: https://www.barrons.com/news/syrian-state-tv-says-journalist-killed-in-israeli-strikes-on-damascus-d231ca68
        publishedAt: 2024-10-01T23:59:59Z
      - outlet: Jerusalem Post
        url: https://www.jpost.com/breaking-news/article-822641
        publishedAt: 2024-10-01T23:59:59Z
      - outlet: Reuters
        url: https://www.reuters.com/world/middle-east/us-has-indications-iran-preparing-launch-ballistic-missile-attack-israel-2024-10-01/
        publishedAt: 2024-10-01T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1263466177
      license: CC BY-SA 4.0

  - id: ii-2024-10-01-iran-missile-wave
    theater: israel_iran
    occurredAt: 2024-10-01T12:00:00Z
    timePrecision: day
    reportedAt: 2024-10-01T23:59:59Z
    title: Iran fires a wave of ballistic missiles at Israel
    summary: >-
      The attack was Iran’s answer to the strike on Hezbollah’s headquarters. USS Cole and USS
      Bulkeley, two US destroyers, brought down several of the missiles.
    locationName: Israel
    severity: 5
    kind: missile
    casualtiesText: killing a Palestinian civilian and injuring two others
    launch:
      lat: 34.55
      lon: 46.717
      estimated: true
      description: Launch site not reported; drawn from western Iran
    impact:
      lat: 31.0
      lon: 35.0
      estimated: true
      description: Israel, the reported target; exact positions not reported
    sources:
      - outlet: The Guardian
        url: https://www.theguardian.com/world/live/2024/oct/01/israel-lebanon-attacks-live-blog-ground-offensive-hezbollah-hamas-gaza-war
        publishedAt: 2024-10-01T23:59:59Z
      - outlet: CBS News
        url: https://www.cbsnews.com/news/israel-iran-us-warns-ballistic-missile-attack-amid-idf-ground-operations-lebanon-hezbollah/
        publishedAt: 2024-10-01T23:59:59Z
      - outlet: CNN
        url: https://www.cnn.com/2024/10/01/politics/iran-missile-attack-israel/index.html
        publishedAt: 2024-10-01T23:59:59Z
      - outlet: UK Defence Journal
        url: https://ukdefencejournal.org.uk/video-shows-american-warships-firing-at-iranian-missiles/
        publishedAt: 2024-10-01T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1263466177
      license: CC BY-SA 4.0

  - id: ii-2024-10-01-lebanon-invasion
    theater: israel_iran
    occurredAt: 2024-10-01T12:00:00Z
    timePrecision: day
    reportedAt: 2024-10-01T23:59:59Z
    title: Israeli troops invade southern Lebanon
    summary: >-
      Israel sent forces across the border, opening a ground campaign against Hezbollah.
    locationName: Southern Lebanon
    severity: 4
    kind: ground
    impact:
      lat: 33.3
      lon: 35.5
      estimated: true
      description: Southern Lebanon; exact position not reported
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/liveblog/2024/10/1/israel-attacks-lebanon-live-israelis-launch-ground-operation-in-lebanon
        publishedAt: 2024-10-01T23:59:59Z
      - outlet: Jerusalem Post
        url: https://www.jpost.com/israel-hamas-war/article-822644
        publishedAt: 2024-10-01T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1263466177
      license: CC BY-SA 4.0

  - id: ua-2024-10-01-vuhledar
    theater: ukraine
    occurredAt: 2024-10-01T12:00:00Z
    timePrecision: day
    reportedAt: 2024-10-01T23:59:59Z
    title: Russian forces capture Vuhledar
    summary: >-
      Ukrainian troops pulled out of the Donetsk Oblast town, and Russian troops took it.
    locationName: Vuhledar
    severity: 4
    kind: ground
    impact:
      lat: 47.779
      lon: 37.248
      description: Vuhledar, Donetsk Oblast
    sources:
      - outlet: The Daily Telegraph
        url: https://www.telegraph.co.uk/world-news/2024/10/01/russias-biggest-victory-since-february-ukrainian-stronghold/
        publishedAt: 2024-10-01T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1263466177
      license: CC BY-SA 4.0
