import townNames from './townNames.json';

/** Current English names by country code and GeoNames name. Null marks a record that is no town. */
const CURRENT_NAMES: Record<string, Record<string, string | null>> = townNames;

/** Countries with another script, whose GeoNames names carry transliteration marks. */
const TRANSLITERATED_COUNTRY_CODES = new Set(
  'AE AF AM BD BH BY EG ER ET GE IL IN IQ IR JO KG KW KZ LB LY MM NP OM PK PS QA RU SA SD SY TJ UA YE'.split(
    ' ',
  ),
);

const LATIN_NAME = /^[\p{Script=Latin}\d .'’-]+$/u;

/** Returns the name that English-language reports use, or null when the town gets no label. */
export function getTownName(geoNamesName: string, countryCode: string): string | null {
  const name = TRANSLITERATED_COUNTRY_CODES.has(countryCode)
    ? geoNamesName.normalize('NFD').replace(/[\p{Mark}'‘’ʼ`”]/gu, '')
    : geoNamesName;
  const currentName = CURRENT_NAMES[countryCode]?.[name];
  if (currentName !== undefined) return currentName;
  if (!LATIN_NAME.test(name)) return null;
  return countryCode === 'UA' ? applyUkrainianRomanization(name) : name;
}

/** Converts BGN/PCGN 1965 spellings (Mykolayiv, Izyum) to the national system of 2010. */
function applyUkrainianRomanization(name: string): string {
  return name
    .replace(/(?<=[aeiour])yi(?=\w)/g, 'i')
    .replace(/(?<=\w)y(?=[aeu])/g, 'i')
    .replace(/(?<=[aeiouy])y(?!o)/g, 'i');
}
