events:
  - id: ii-2026-02-28-bahrain
    theater: israel_iran
    occurredAt: 2026-02-28T12:00:00Z
    timePrecision: day
    reportedAt: 2026-02-28T23:59:59Z
    title: Iran fires at the US Fifth Fleet’s headquarters in Bahrain
    summary: >-
      Ballistic missiles were aimed at the naval facility, while drones hit residential parts of
      Manama. Bahrain told people to take shelter.
    locationName: Manama
    severity: 4
    kind: missile
    launch:
      lat: 29.417
      lon: 53.233
      estimated: true
      description: Launch site not reported; drawn from southern Iran
    impact:
      lat: 26.223
      lon: 50.587
      description: Manama, Bahrain
    sources:
      - outlet: AP
        url: https://apnews.com/article/iran-us-explosion-tehran-c2f11247d8a66e36929266f2c557a54c
        publishedAt: 2026-02-28T23:59:59Z
      - outlet: AFP via Al Khaleej
        url: https://www.alkhaleej.ae/2026-02-28/%D8%B5%D9%81%D8%A7%D8%B1%D8%A7%D8%AA-%D8%A7%D9%84%D8%A5%D9%86%D8%B0%D8%A7%D8%B1-%D8%AA%D8%AF%D9%88%D9%8A-%D9%81%D9%8A-%D8%A7%D9%84%D8%A8%D8%AD%D8%B1%D9%8A%D9%86-%D9%88%D8%A7%D9%84%D8%AF%D8%A7%D8%AE%D9%84%D9%8A%D8%A9-%D8%AA%D8%B7%D9%84%D8%A8-%D9%85%D9%86-%D8%A7%D9%84%D9%85%D9%88%D8%A7%D8%B7%D9%86%D9%8A%D9%86-%D9%88%D8%A7%D9%84%D9%85%D9%82%D9%8A%D9%85%D9%8A%D9%86-%D8%A7%D9%84%D8%AA%D9%88%D8%AC%D9%87-%D8%A5%D9%84%D9%89-%D8%A3%D9%82%D8%B1%D8%A8
        publishedAt: 2026-02-28T23:59:59Z
      - outlet: Defense Mirror
        url: https://defensemirror.com/news/41210/U_S__Naval_Base_in_Bahrain_under_Attack_from_Iran__20_Storey_Building_Damaged_in_Manama
        publishedAt: 2026-02-28T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1359905923
      license: CC BY-SA 4.0

  - id: ii-2026-02-28-dubai
    theater: israel_iran
    occurredAt: 2026-02-28T12:00:00Z
    timePrecision: day
    reportedAt: 2026-02-28T23:59:59Z
    title: Iran says it fired ballistic missiles at Dubai
    summary: >-
      Several missiles were reported to have hit the city, and a hotel on the Palm Islands caught
      fire. A drone started another fire at the Burj Al Arab, and the Burj Khalifa was cleared.
    locationName: Dubai
    severity: 4
    kind: missile
    casualtiesText: injuring at least four people
    launch:
      lat: 29.417
      lon: 53.233
      estimated: true
      description: Launch site not reported; drawn from southern Iran
    impact:
      lat: 25.263
      lon: 55.297
      description: Dubai, United Arab Emirates
    sources:
      - outlet: News.az
        url: https://news.az/news/breaking-iranian-drone-hit-the-five-star-burj-al-arab-hot-el-in-dubai
        publishedAt: 2026-02-28T23:59:59Z
      - outlet: Hindustan Times
        url: https://www.hindustantimes.com/world-news/burj-khalifa-evacuated-why-dubai-authorities-are-asking-people-to-vacate-worlds-tallest-building-101772294564291.html
        publishedAt: 2026-02-28T23:59:59Z
      - outlet: BBC News
        url: https://www.bbc.co.uk/news/live/cn5ge95q6y7t
        publishedAt: 2026-02-28T23:59:59Z
      - outlet: The Mirror
        url: https://www.mirror.co.uk/news/world-news/breaking-dubai-hotel-erupts-flames-36796610
        publishedAt: 2026-02-28T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1359905923
      license: CC BY-SA 4.0

  - id: ii-2026-02-28-emirates-airports
    theater: israel_iran
    occurredAt: 2026-02-28T12:00:00Z
    timePrecision: day
    reportedAt: 2026-02-28T23:59:59Z
    title: Iran strikes the airports of Abu Dhabi and Dubai
    summary: >-
      Zayed International Airport and Dubai International Airport were both hit from the air.
    locationName: Abu Dhabi
    severity: 4
    kind: airstrike
    casualtiesText: >-
      One person is killed and seven others are wounded in an Iranian airstrike on Zayed
      International Airport in Abu Dhabi, United Arab Emirates, while four are injured in a similar
      airstrike on Dubai International Airport
    impact:
      lat: 24.433
      lon: 54.651
      description: Zayed International Airport, one of two airports hit
    sources:
      - outlet: Newswire
        url: https://www.newswire.lk/2026/03/01/one-killed-seven-injure-at-abu-dhabi-airport-amid-iranian-strikes/
        publishedAt: 2026-02-28T23:59:59Z
      - outlet: AFP via Philippine Daily Inquirer
        url: https://globalnation.inquirer.net/311346/dubai-airport-damaged-four-wounded-in-incident-statement
        publishedAt: 2026-02-28T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1359905923
      license: CC BY-SA 4.0

  - id: ii-2026-02-28-kuwait-airport
    theater: israel_iran
    occurredAt: 2026-02-28T12:00:00Z
    timePrecision: day
    reportedAt: 2026-02-28T23:59:59Z
    title: Iranian Shahed drones hit Kuwait International Airport
    summary: >-
      The drones damaged the main terminal, and several of the airport’s staff were lightly hurt.
    locationName: Kuwait International Airport
    severity: 3
    kind: drone
    launch:
      lat: 29.417
      lon: 53.233
      estimated: true
      description: Launch site not reported; drawn from southern Iran
    impact:
      lat: 29.227
      lon: 47.98
      description: Kuwait International Airport
    sources:
      - outlet: The Times Kuwait
        url: https://timeskuwait.com/kuwait-airport-targetted-by-drones/
        publishedAt: 2026-02-28T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1359905923
      license: CC BY-SA 4.0

  - id: ii-2026-02-28-minab
    theater: israel_iran
    occurredAt: 2026-02-28T12:00:00Z
    timePrecision: day
    reportedAt: 2026-02-28T23:59:59Z
    title: Airstrike hits a primary school in Minab
    summary: >-
      A school in the Hormozgan province town, in southern Iran, was struck from the air.
    locationName: Minab
    severity: 3
    kind: airstrike
    casualtiesText: At least 180 people, mostly schoolgirls, are killed
    impact:
      lat: 27.135
      lon: 57.078
      description: Minab, Hormozgan province
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/video/newsfeed/2026/2/28/over-50-killed-in-strike-on-girls-elementary-school-in-iran
        publishedAt: 2026-02-28T23:59:59Z
      - outlet: EFE
        url: https://efe.com/en/latest-news/2026-02-28/at-least-40-girls-killed-in-israeli-strike-on-iranian-school/
        publishedAt: 2026-02-28T23:59:59Z
      - outlet: France 24
        url: https://www.france24.com/en/asia-pacific/20260228-us-israeli-strike-on-iranian-school-kills-more-than-50-students-state-media-says
        publishedAt: 2026-02-28T23:59:59Z
      - outlet: The New Arab
        url: https://www.newarab.com/news/massacre-us-israel-strike-kills-51-southern-iran-school
        publishedAt: 2026-02-28T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1359905923
      license: CC BY-SA 4.0

  - id: ii-2026-02-28-tehran
    theater: israel_iran
    occurredAt: 2026-02-28T12:00:00Z
    timePrecision: day
    reportedAt: 2026-02-28T23:59:59Z
    title: Israel and the US attack Iran
    summary: >-
      Israel called its attack pre-emptive. US Tomahawk missiles struck targets that included the
      supreme leader’s office in Tehran, and satellite pictures showed his compound destroyed.
    locationName: Tehran
    severity: 5
    kind: missile
    casualtiesText: >-
      killing several Iranian high-ranking officials including supreme leader Ali Khamenei
    impact:
      lat: 35.692
      lon: 51.399
      description: Supreme leader’s office in Tehran, one of several sites hit
    sources:
      - outlet: CNN
        url: https://www.cnn.com/world/live-news/israel-iran-attack-02-28-26-hnk-intl?post-id=cmm6r22el000c357505j8ahxy
        publishedAt: 2026-02-28T23:59:59Z
      - outlet: NBC News
        url: https://www.nbcnews.com/world/iran/live-blog/israel-iran-live-updates-rcna261099
        publishedAt: 2026-02-28T23:59:59Z
      - outlet: The Times of Israel
        url: https://www.timesofisrael.com/liveblog_entry/satellite-image-shows-destruction-of-khameneis-compound/
        publishedAt: 2026-02-28T23:59:59Z
      - outlet: AP
        url: https://www.yahoo.com/news/articles/witnesses-hear-explosion-irans-capital-061713591.html
        publishedAt: 2026-02-28T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1359905923
      license: CC BY-SA 4.0

  - id: ii-2026-02-28-tel-aviv
    theater: israel_iran
    occurredAt: 2026-02-28T12:00:00Z
    timePrecision: day
    reportedAt: 2026-02-28T23:59:59Z
    title: Iranian missile hits Tel Aviv
    summary: >-
      Several buildings were badly damaged, and rescue teams began a search.
    locationName: Tel Aviv
    severity: 3
    kind: missile
    casualtiesText: killing a woman, and wounding at least 22 other people
    launch:
      lat: 34.55
      lon: 46.717
      estimated: true
      description: Launch site not reported; drawn from western Iran
    impact:
      lat: 32.08
      lon: 34.78
      description: Tel Aviv, Israel
    sources:
      - outlet: Ynet News
        url: https://www.ynetnews.com/article/bj3sy0gt11l
        publishedAt: 2026-02-28T23:59:59Z
      - outlet: The Times of Israel
        url: https://www.timesofisrael.com/liveblog_entry/medics-say-at-least-20-hurt-in-tel-aviv-missile-strike-1-person-critical/
        publishedAt: 2026-02-28T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1359905923
      license: CC BY-SA 4.0
