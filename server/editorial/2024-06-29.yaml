events:
  - id: ec-2024-06-29-kanyabayonga
    theater: east_congo
    occurredAt: 2024-06-29T12:00:00Z
    timePrecision: day
    reportedAt: 2024-06-29T23:59:59Z
    title: M23 takes Kanyabayonga and nearby towns
    summary: >-
      The rebels also took Kayna and Luofu after heavy fighting with the Congolese army. Nearly
      everyone left Kanyabayonga, which lies on the way to Butembo and Beni.
    locationName: Kanyabayonga
    severity: 4
    kind: ground
    impact:
      lat: -0.702
      lon: 29.173
      description: Kanyabayonga, DR Congo
    sources:
      - outlet: Radio Okapi
        url: https://www.radiookapi.net/2024/06/29/actualite/securite/au-lendemain-de-la-prise-de-kanyabayonga-par-le-m23-la-quasi-totalite
        publishedAt: 2024-06-29T23:59:59Z
      - outlet: VOA
        url: https://www.voanews.com/a/m23-continues-to-gain-ground-in-volatile-east-dr-congo-/7678541.html
        publishedAt: 2024-06-29T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1276721184
      license: CC BY-SA 4.0

  - id: sd-2024-06-29-singa
    theater: sudan
    occurredAt: 2024-06-29T12:00:00Z
    timePrecision: day
    reportedAt: 2024-06-29T23:59:59Z
    title: Rapid Support Forces say they have captured Singa
    summary: >-
      The group attacked the Sennar State town and said it had taken control.
    locationName: Singa
    severity: 4
    kind: ground
    impact:
      lat: 13.15
      lon: 33.933
      description: Singa, Sennar State
    sources:
      - outlet: VOA
        url: https://www.voanews.com/a/sudan-s-rsf-says-it-has-taken-key-town/7678325.html
        publishedAt: 2024-06-29T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1276721184
      license: CC BY-SA 4.0
