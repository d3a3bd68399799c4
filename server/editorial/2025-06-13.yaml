events:
  - id: ii-2025-06-13-natanz
    theater: israel_iran
    occurredAt: 2025-06-13T12:00:00Z
    timePrecision: day
    reportedAt: 2025-06-13T23:59:59Z
    title: Israel opens an air campaign against Iran’s nuclear sites
    summary: >-
      Israel set out to destroy Iran’s nuclear programme, and Benjamin Netanyahu named the Natanz
      plant as a target. Israel closed its own airspace and declared an emergency.
    locationName: Natanz
    severity: 5
    kind: airstrike
    casualtiesText: Iranian state television reports that 60 people were killed in the attacks
    impact:
      lat: 33.725
      lon: 51.726
      description: Natanz Nuclear Facility, one of several sites hit
    sources:
      - outlet: BBC News
        url: https://www.bbc.co.uk/news/live/c93ydeqyq71t
        publishedAt: 2025-06-13T23:59:59Z
      - outlet: The Jerusalem Post
        url: https://www.jpost.com/middle-east/iran-news/article-857603
        publishedAt: 2025-06-13T23:59:59Z
    attribution:
      name: Wikipedia contributors
      url: https://en.wikipedia.org/w/index.php?oldid=1341751982
      license: CC BY-SA 4.0
