events:
  - id: ii-2024-01-15-erbil
    theater: israel_iran
    occurredAt: 2024-01-15T12:00:00Z
    timePrecision: day
    reportedAt: 2024-01-15T23:59:59Z
    title: Missile and drone attack on Erbil is attributed to Iran
    summary: >-
      Missiles and drones were fired at Erbil, in northern Iraq. Reports name Iran as the attacker.
    locationName: Erbil
    severity: 3
    kind: missile
    casualtiesText: 4 were killed and 5 wounded
    launch:
      lat: 34.55
      lon: 46.717
      estimated: true
      description: Launch site not reported; drawn from western Iran
    impact:
      lat: 36.183
      lon: 44.012
      description: Erbil, Iraq
    sources:
      - outlet: Reuters
        url: https://www.reuters.com/world/middle-east/irans-revolutionary-guards-say-they-have-attacked-espionage-centers-iraqs-erbil-2024-01-15/
        publishedAt: 2024-01-15T23:59:59Z
      - outlet: Rudaw
        url: https://www.rudaw.net/english/kurdistan/150120241
        publishedAt: 2024-01-15T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1360237844
      license: CC BY-SA 4.0

  - id: ii-2024-01-15-raanana
    theater: israel_iran
    occurredAt: 2024-01-15T12:00:00Z
    timePrecision: day
    reportedAt: 2024-01-15T23:59:59Z
    title: Stabbing and ramming attack in Ra’anana
    summary: >-
      Two Palestinian workers from Hebron stabbed people and drove into them in the Israeli city of
      Ra’anana.
    locationName: Ra’anana
    severity: 2
    kind: ground
    casualtiesText: A woman is killed and 18 are severely injured
    impact:
      lat: 32.183
      lon: 34.867
      description: Ra’anana, Israel
    sources:
      - outlet: Haaretz
        url: https://www.haaretz.com/israel-news/2024-01-15/ty-article/at-least-19-wounded-in-ramming-and-stabbing-in-central-israeli-city-of-raanana/0000018d-0cf3-db13-affd-7df707d80000
        publishedAt: 2024-01-15T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1360237844
      license: CC BY-SA 4.0

  - id: ii-2024-01-15-yuval
    theater: israel_iran
    occurredAt: 2024-01-15T12:00:00Z
    timePrecision: day
    reportedAt: 2024-01-15T23:59:59Z
    title: Anti-tank missile hits a house in Yuval, northern Israel
    summary: >-
      A family home in Yuval, a Galilee community close to the Lebanese border, was pierced by an
      anti-tank missile.
    locationName: Yuval
    severity: 2
    kind: missile
    casualtiesText: An Israeli woman and her son are killed
    impact:
      lat: 33.247
      lon: 35.598
      description: Yuval, near the border with Lebanon
    sources:
      - outlet: BBC News
        url: https://www.bbc.com/news/world-middle-east-67975815
        publishedAt: 2024-01-15T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1360237844
      license: CC BY-SA 4.0

  - id: mm-2024-01-15-paletwa
    theater: myanmar
    occurredAt: 2024-01-15T12:00:00Z
    timePrecision: day
    reportedAt: 2024-01-15T23:59:59Z
    title: Arakan Army captures Paletwa
    summary: >-
      Fighting for the Chin State town, which began on 13 November 2023, ended with the Arakan Army
      in control.
    locationName: Paletwa
    severity: 4
    kind: ground
    impact:
      lat: 21.3
      lon: 92.85
      description: Paletwa, Chin State
    sources:
      - outlet: Irrawaddy
        url: https://www.irrawaddy.com/news/war-against-the-junta/arakan-army-declares-victory-in-paletwa-myanmars-chin-state.html
        publishedAt: 2024-01-15T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1360237844
      license: CC BY-SA 4.0

  - id: sd-2024-01-15-khartoum-state
    theater: sudan
    occurredAt: 2024-01-15T12:00:00Z
    timePrecision: day
    reportedAt: 2024-01-15T23:59:59Z
    title: Clashes in Khartoum State as the army presses on in Omdurman
    summary: >-
      Fighting was reported in Khartoum State, where a Sudanese army offensive was under way in
      Omdurman.
    locationName: Khartoum State
    severity: 2
    kind: ground
    casualtiesText: Clashes in Khartoum State kill thirteen civilians
    impact:
      lat: 15.783
      lon: 32.717
      estimated: true
      description: Khartoum State; exact position not reported
    sources:
      - outlet: Radio Dabanga
        url: https://www.dabangasudan.org/en/all-news/article/sudan-activists-at-least-13-dead-in-khartoum-clashes
        publishedAt: 2024-01-15T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1360237844
      license: CC BY-SA 4.0

  - id: ua-2024-01-15-a-50
    theater: ukraine
    occurredAt: 2024-01-15T12:00:00Z
    timePrecision: day
    reportedAt: 2024-01-15T23:59:59Z
    title: Ukraine says it downed an A-50 and an Il-22 over the Sea of Azov
    summary: >-
      By Ukraine’s account, Russia lost two aircraft over the Sea of Azov: a Beriev A-50 early
      warning plane and an Ilyushin Il-22 flying command post.
    locationName: Sea of Azov
    severity: 4
    kind: other
    interception:
      lat: 46.0
      lon: 37.0
      estimated: true
      description: Sea of Azov; exact position not reported
    hardware:
      - type: aircraft
        label: Beriev A-50
        lat: 46.0
        lon: 37.0
        estimated: true
        side: Russia
      - type: aircraft
        label: Ilyushin Il-22
        lat: 46.0
        lon: 37.0
        estimated: true
        side: Russia
    sources:
      - outlet: CNN
        url: https://amp.cnn.com/cnn/2024/01/15/europe/ukraine-claims-destroyed-russian-aircraft-intl/index.html
        publishedAt: 2024-01-15T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1360237844
      license: CC BY-SA 4.0

  - id: rs-2024-01-15-gibraltar-eagle
    theater: red_sea
    occurredAt: 2024-01-15T13:05:00Z
    reportedAt: 2024-01-15T23:59:59Z
    title: Missile strikes the Gibraltar Eagle in the Gulf of Aden
    summary: >-
      An anti-ship ballistic missile from Houthi-held Yemen hit the Gibraltar Eagle, a cargo ship
      under the Marshall Islands flag, about 95 nautical miles southeast of Aden. The ship sailed
      on.
    locationName: Gulf of Aden
    severity: 3
    kind: missile
    casualtiesText: The ship reported no injuries
    launch:
      lat: 15.35
      lon: 44.2
      estimated: true
      description: Launch site not reported; drawn from western Yemen
    impact:
      lat: 12.5
      lon: 46.817
      description: Gulf of Aden, at the position in NGA report 2024-77
    hardware:
      - type: ship
        label: Gibraltar Eagle
        lat: 12.5
        lon: 46.817
    sources:
      - outlet: AP
        url: https://apnews.com/article/houthis-us-yemen-israel-palestinians-gaza-fa2aefc86ae002e73081e6ac1b772610
        publishedAt: 2024-01-15T23:59:59Z
      - outlet: NGA report 2024-77
        url: https://msi.nga.mil/Piracy
        publishedAt: 2024-01-15T23:59:59Z
    attribution:
      name: US National Geospatial-Intelligence Agency
      url: https://msi.nga.mil/Piracy
      license: Public domain

  - id: rs-2024-01-15-warning-shots
    theater: red_sea
    occurredAt: 2024-01-15T22:00:00Z
    reportedAt: 2024-01-15T23:59:59Z
    title: Ship’s guards fire warning shots at a boat in the Red Sea
    summary: >-
      Guards fired warning shots when a small boat circled their ship about 57 nautical miles from
      Assab, Eritrea. The boat left and the ship went on to its next port.
    locationName: Southern Red Sea
    severity: 1
    kind: naval
    interception:
      lat: 13.683
      lon: 42.583
      description: Southern Red Sea, at the position in NGA report 2024-76
    sources:
      - outlet: NGA report 2024-76
        url: https://msi.nga.mil/Piracy
        publishedAt: 2024-01-15T23:59:59Z
    attribution:
      name: US National Geospatial-Intelligence Agency
      url: https://msi.nga.mil/Piracy
      license: Public domain

  - id: ua-2024-01-15-voronezh-drones
    theater: ukraine
    occurredAt: 2024-01-15T23:50:00Z
    reportedAt: 2024-01-16T00:42:00Z
    title: Russia says it downed 4 Ukrainian drones
    summary: >-
      In two bulletins, Russia’s defence ministry said it shot down three fixed-wing drones over
      Voronezh Oblast and one over Belgorod Oblast.
    locationName: Voronezh Oblast
    severity: 1
    kind: drone
    launch:
      lat: 49.698
      lon: 33.772
      estimated: true
      description: Launch site not reported; drawn from central Ukraine
    interception:
      lat: 51.05
      lon: 40.15
      estimated: true
      description: Voronezh Oblast, where 3 of the 4 were reported downed
    sources:
      - outlet: Russian Ministry of Defence
        url: https://t.me/mod_russia/34711
        publishedAt: 2024-01-15T18:28:00Z
      - outlet: Russian Ministry of Defence
        url: https://t.me/mod_russia/34714
        publishedAt: 2024-01-16T00:42:00Z
    attribution:
      name: European Observatory of Drone Incidents
      url: https://droneobservatory.eu
      license: CC BY 4.0
