/** The data and artwork that Groundtrack uses, as credited in the app and on the website. */
export const CREDITS = [
  {
    name: 'Wikipedia contributors',
    usage: 'Event summaries from the Current events pages. We add titles, positions and severity.',
    license: 'CC BY-SA 4.0',
    licenseUrl: 'https://creativecommons.org/licenses/by-sa/4.0/',
    url: 'https://en.wikipedia.org/wiki/Portal:Current_events',
  },
  {
    name: 'European Observatory of Drone Incidents',
    usage: 'Drone bulletins, by L. Alaniz Pintos (2026). We merge them and reword them in English.',
    license: 'CC BY 4.0',
    licenseUrl: 'https://creativecommons.org/licenses/by/4.0/',
    url: 'https://droneobservatory.eu',
  },
  {
    name: 'US National Geospatial-Intelligence Agency',
    usage: 'Times and positions of attacks on shipping.',
    license: 'Public domain',
    licenseUrl: 'https://msi.nga.mil/Piracy',
    url: 'https://msi.nga.mil/Piracy',
  },
  {
    name: 'UK Maritime Trade Operations',
    usage: 'Times and positions of attacks on shipping. Contains public sector information.',
    license: 'Open Government Licence v3.0',
    licenseUrl: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
    url: 'https://www.ukmto.org/recent-incidents',
  },
  {
    name: 'Natural Earth',
    usage: 'Coasts, borders, rivers and relief.',
    license: 'Public domain',
    licenseUrl: 'https://www.naturalearthdata.com/about/terms-of-use/',
    url: 'https://www.naturalearthdata.com',
  },
  {
    name: 'GeoNames',
    usage: 'Town names and positions, with some spellings updated.',
    license: 'CC BY 4.0',
    licenseUrl: 'https://creativecommons.org/licenses/by/4.0/',
    url: 'https://www.geonames.org',
  },
  {
    name: 'Montserrat',
    usage: 'The typeface.',
    license: 'SIL Open Font License 1.1',
    licenseUrl: 'https://openfontlicense.org',
    url: 'https://github.com/JulietaUla/Montserrat',
  },
  {
    name: 'Font Awesome Free',
    usage: 'Interface icons.',
    license: 'CC BY 4.0',
    licenseUrl: 'https://fontawesome.com/license/free',
    url: 'https://fontawesome.com',
  },
] as const;
