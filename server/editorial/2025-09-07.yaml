events:
  - id: ua-2025-09-07-drones-over-russia
    theater: ukraine
    occurredAt: 2025-09-07T03:30:00Z
    reportedAt: 2025-09-07T04:19:00Z
    title: Russia says it downed 69 Ukrainian drones overnight
    summary: >-
      The defence ministry’s highest counts were 21 over Krasnodar Krai, 13 over Voronezh Oblast and
      10 over Belgorod Oblast.
    locationName: Krasnodar Krai
    severity: 1
    kind: drone
    launch:
      lat: 49.698
      lon: 33.772
      estimated: true
      description: Launch site not reported; drawn from central Ukraine
    interception:
      lat: 45.367
      lon: 39.433
      estimated: true
      description: Krasnodar Krai, where 21 of the 69 were reported downed
    sources:
      - outlet: Russian Ministry of Defence
        url: https://t.me/mod_russia/56358
        publishedAt: 2025-09-07T04:19:00Z
    attribution:
      name: European Observatory of Drone Incidents
      url: https://droneobservatory.eu
      license: CC BY 4.0

  - id: ua-2025-09-07-drones-over-ukraine
    theater: ukraine
    occurredAt: 2025-09-07T06:30:00Z
    reportedAt: 2025-09-07T06:39:00Z
    title: Ukraine says it downed or neutralised 747 of 810 Russian drones
    summary: >-
      Ukraine’s air force traced the night’s drones to eight launch areas in Russia and Crimea. It
      reported hits at 33 locations and falling debris at eight.
    locationName: Ukraine
    severity: 4
    kind: drone
    launch:
      lat: 51.75
      lon: 36.295
      estimated: true
      description: Kursk, one of 8 reported launch areas
    hardware:
      - type: launcher
        label: Kursk launch area
        lat: 51.75
        lon: 36.295
        estimated: true
        side: Russia
      - type: launcher
        label: Bryansk launch area
        lat: 53.214
        lon: 34.176
        estimated: true
        side: Russia
      - type: launcher
        label: Millerovo launch area
        lat: 48.952
        lon: 40.302
        estimated: true
        side: Russia
      - type: launcher
        label: Oryol launch area
        lat: 52.935
        lon: 36.002
        estimated: true
        side: Russia
      - type: launcher
        label: Shatalovo launch area
        lat: 54.34
        lon: 32.473
        estimated: true
        side: Russia
      - type: launcher
        label: Primorsko-Akhtarsk launch area
        lat: 46.057
        lon: 38.23
        estimated: true
        side: Russia
      - type: launcher
        label: Hvardiiske launch area
        lat: 45.116
        lon: 33.979
        estimated: true
        side: Russia
      - type: launcher
        label: Chauda launch area
        lat: 45.002
        lon: 35.839
        estimated: true
        side: Russia
    sources:
      - outlet: Ukrainian Air Force
        url: https://t.me/kpszsu/41800
        publishedAt: 2025-09-07T06:39:00Z
    attribution:
      name: European Observatory of Drone Incidents
      url: https://droneobservatory.eu
      license: CC BY 4.0

  - id: wp-2025-09-07-1553c2af
    theater: israel_iran
    occurredAt: 2025-09-07T12:00:00Z
    timePrecision: day
    reportedAt: 2025-09-07T23:59:59Z
    title: Israeli airstrike hits al-Ruya Tower in Gaza City
    summary: >-
      The target was a high-rise block of flats.
    locationName: Gaza City
    severity: 3
    kind: airstrike
    impact:
      lat: 31.517
      lon: 34.45
      description: Gaza City
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/liveblog/2025/9/7/live-israel-bombs-school-tents-and-homes-in-gaza-city-killing-17
        publishedAt: 2025-09-07T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1310892759
      license: CC BY-SA 4.0

  - id: wp-2025-09-07-879059d7
    theater: israel_iran
    occurredAt: 2025-09-07T12:00:00Z
    timePrecision: day
    reportedAt: 2025-09-07T23:59:59Z
    title: Israeli airstrikes hit a school, tents and homes in northern Gaza
    summary: >-
      The strikes fell on Gaza City and the north of the territory. The tents housed refugees.
    locationName: Gaza City
    severity: 4
    kind: airstrike
    casualtiesText: At least 65 people are killed and several others are injured
    impact:
      lat: 31.517
      lon: 34.45
      estimated: true
      description: Gaza City and northern Gaza; exact position not reported
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/liveblog/2025/9/7/live-israel-bombs-school-tents-and-homes-in-gaza-city-killing-17
        publishedAt: 2025-09-07T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1310892759
      license: CC BY-SA 4.0

  - id: rs-2025-09-07-ramon-airport
    theater: red_sea
    occurredAt: 2025-09-07T12:00:00Z
    timePrecision: day
    reportedAt: 2025-09-07T23:59:59Z
    title: Houthi drone hits Ramon Airport’s passenger hall
    summary: >-
      Some of the drones sent by the Houthis were intercepted, but at least one reached the airport
      near Eilat. Flights stopped and the airspace was shut.
    locationName: Ramon Airport
    severity: 3
    kind: drone
    casualtiesText: Two people are injured
    launch:
      lat: 15.35
      lon: 44.2
      estimated: true
      description: Launch site not reported; drawn from western Yemen
    impact:
      lat: 29.724
      lon: 35.011
      description: Ramon Airport, near Eilat
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/2025/9/7/israeli-military-says-drone-launched-from-yemen-hits-airport-arrivals-hall
        publishedAt: 2025-09-07T23:59:59Z
      - outlet: AP
        url: https://apnews.com/article/israel-yemen-houthis-airport-ramon-drones-eilat-185b1579e406dde80d77d7333b5ded63
        publishedAt: 2025-09-07T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1310892759
      license: CC BY-SA 4.0

  - id: ua-2025-09-07-kyiv
    theater: ukraine
    occurredAt: 2025-09-07T12:00:00Z
    timePrecision: day
    reportedAt: 2025-09-07T23:59:59Z
    title: Drone and missile attack hits the main government building in Kyiv
    summary: >-
      Three districts of the capital were struck: Pecherskyi, Sviatoshynskyi and Darnytskyi.
    locationName: Kyiv
    severity: 4
    kind: drone
    casualtiesText: >-
      At least four people are killed, including an infant, and eleven others are injured
    impact:
      lat: 50.421
      lon: 30.549
      description: Pecherskyi District, one of three hit in Kyiv
    sources:
      - outlet: BBC News
        url: https://www.bbc.com/news/articles/cpq5dl5y4nlo
        publishedAt: 2025-09-07T23:59:59Z
      - outlet: AP
        url: https://apnews.com/article/russia-ukraine-war-kyiv-attack-putin-zelenskyy-3ac9053a31872b2e7a1191ef31d595fb
        publishedAt: 2025-09-07T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1310892759
      license: CC BY-SA 4.0

  - id: ua-2025-09-07-kursk-drones
    theater: ukraine
    occurredAt: 2025-09-07T20:00:00Z
    reportedAt: 2025-09-07T20:57:00Z
    title: Russia says it downed 3 Ukrainian drones in the evening
    summary: >-
      The defence ministry reported two drones shot down over Kursk Oblast and one over Bryansk
      Oblast within three hours.
    locationName: Kursk Oblast
    severity: 1
    kind: drone
    launch:
      lat: 49.698
      lon: 33.772
      estimated: true
      description: Launch site not reported; drawn from central Ukraine
    interception:
      lat: 51.75
      lon: 36.017
      estimated: true
      description: Kursk Oblast, where 2 of the 3 were reported downed
    sources:
      - outlet: Russian Ministry of Defence
        url: https://t.me/mod_russia/56388
        publishedAt: 2025-09-07T20:57:00Z
    attribution:
      name: European Observatory of Drone Incidents
      url: https://droneobservatory.eu
      license: CC BY 4.0
