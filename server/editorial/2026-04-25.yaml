events:
  - id: sh-2026-04-25-bamako
    theater: sahel
    occurredAt: 2026-04-25T12:00:00Z
    timePrecision: day
    reportedAt: 2026-04-25T23:59:59Z
    title: Armed groups attack Bamako and sites across Mali
    summary: >-
      The attacks were coordinated and reached the capital. According to SITE Intelligence Group,
      they were claimed by the jihadist group JNIM and the mainly Tuareg rebels of the FLA.
    locationName: Bamako
    severity: 5
    kind: ground
    impact:
      lat: 12.639
      lon: -8.003
      description: Bamako, one of several places attacked
    sources:
      - outlet: Al Jazeera
        url: https://www.aljazeera.com/news/2026/4/25/mali-army-says-armed-groups-launch-nationwide-attacks-gunfire-near-airport
        publishedAt: 2026-04-25T23:59:59Z
      - outlet: Reuters
        url: https://www.reuters.com/world/africa/al-qaeda-linked-jnim-says-it-carried-out-mali-attacks-with-tuaregled-fla-site-2026-04-25/
        publishedAt: 2026-04-25T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1353646193
      license: CC BY-SA 4.0

  - id: sh-2026-04-25-kidal
    theater: sahel
    occurredAt: 2026-04-25T12:00:00Z
    timePrecision: day
    reportedAt: 2026-04-25T23:59:59Z
    title: Tuareg rebels say they have taken Kidal
    summary: >-
      The rebels said they overran government troops in the northern Malian town.
    locationName: Kidal
    severity: 4
    kind: ground
    impact:
      lat: 18.439
      lon: 1.409
      description: Kidal, Mali
    sources:
      - outlet: The Africa Report
        url: https://www.theafricareport.com/416315/mali-heavy-fighting-erupts-in-bamako-as-rebels-seize-northern-stronghold-kidal/
        publishedAt: 2026-04-25T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1353646193
      license: CC BY-SA 4.0

  - id: sh-2026-04-25-mi-24
    theater: sahel
    occurredAt: 2026-04-25T12:00:00Z
    timePrecision: day
    reportedAt: 2026-04-25T23:59:59Z
    title: Rebels shoot down a Malian Mi-24 near Gao
    summary: >-
      Mali’s air force lost the helicopter to rebel fire.
    locationName: Gao
    severity: 4
    kind: other
    interception:
      lat: 16.29
      lon: 0.044
      estimated: true
      description: Near Gao; exact position not reported
    hardware:
      - type: aircraft
        label: Mil Mi-24
        lat: 16.29
        lon: 0.044
        estimated: true
        side: Mali
    sources:
      - outlet: BBC News
        url: https://www.bbc.com/news/articles/clyx7nnrkqdo
        publishedAt: 2026-04-25T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1353646193
      license: CC BY-SA 4.0
