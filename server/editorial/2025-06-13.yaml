events:
  - id: wp-2025-06-13-1ec64f35
    theater: israel_iran
    occurredAt: 2025-06-13T12:00:00Z
    timePrecision: day
    reportedAt: 2025-06-13T23:59:59Z
    title: Israel opens an air campaign against Iran’s nuclear sites
    summary: >-
      Israel set out to destroy Iran’s nuclear programme. It closed its own airspace and declared an
      emergency.
    locationName: Iran
    severity: 5
    kind: airstrike
    casualtiesText: Iranian state television reports that 60 people were killed in the attacks
    sources:
      - outlet: BBC News
        url: https://www.bbc.co.uk/news/live/c93ydeqyq71t
        publishedAt: 2025-06-13T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1341751982
      license: CC BY-SA 4.0

  - id: ii-2025-06-13-natanz
    theater: israel_iran
    occurredAt: 2025-06-13T12:00:00Z
    timePrecision: day
    reportedAt: 2025-06-13T23:59:59Z
    title: Israel says its jets attacked the Natanz nuclear plant
    summary: >-
      Benjamin Netanyahu named Natanz as a target, and Israel’s military said it had gone after
      Iran’s nuclear sites.
    locationName: Natanz
    severity: 3
    kind: airstrike
    impact:
      lat: 33.725
      lon: 51.726
      description: Natanz Nuclear Facility
    sources:
      - outlet: The Jerusalem Post
        url: https://www.jpost.com/middle-east/iran-news/article-857603
        publishedAt: 2025-06-13T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1341751982
      license: CC BY-SA 4.0
