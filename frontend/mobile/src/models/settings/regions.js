import CURRENCY_OF_REGION from 'country-to-currency';

// For a locale that names no region. Other languages, such as "de" and "fr", are spelled like their country.
const HOME_OF_LANGUAGE = {
  ar: 'AE',
  ca: 'ES',
  cs: 'CZ',
  da: 'DK',
  el: 'GR',
  en: 'US',
  et: 'EE',
  he: 'IL',
  hi: 'IN',
  ja: 'JP',
  ko: 'KR',
  ms: 'MY',
  nb: 'NO',
  nn: 'NO',
  sl: 'SI',
  sr: 'RS',
  sv: 'SE',
  uk: 'UA',
  vi: 'VN',
  zh: 'CN',
};

const UNITED_STATES = ['US', 'AS', 'GU', 'MP', 'PR', 'VI'];
const WITH_MILES = [...UNITED_STATES, 'GB', 'GG', 'IM', 'JE'];
// What drivers read on a tire gauge, which need not follow the country's other units.
const WITH_PSI = [
  ...WITH_MILES,
  'AE',
  'AU',
  'BR',
  'CA',
  'CL',
  'HK',
  'IE',
  'IL',
  'IN',
  'KR',
  'MX',
  'NZ',
  'PH',
  'TH',
  'TR',
  'TW',
];
const WITH_KPA = ['JP', 'MY', 'SG'];

// Hermes has no Intl.Locale.
function regionOf(locale) {
  const [, language, region] =
    /^([a-z]*)(?:[-_][a-z]{4})?(?:[-_]([a-z]{2})(?![a-z]))?/i.exec(locale);
  // A phone whose region is set apart from its language says so in an extension: "en-US-u-rg-nozzzz".
  const chosen = /\brg[-=]([a-z]{2})/i.exec(locale)?.[1];
  return (
    chosen ??
    region ??
    HOME_OF_LANGUAGE[language] ??
    language
  ).toUpperCase();
}

/** The `{units, currency}` that drivers use where a locale such as "en-GB" is at home. */
export function customsOf(locale) {
  const region = regionOf(locale);
  const metricPressure = WITH_KPA.includes(region) ? 'kPa' : 'bar';
  return {
    units: {
      distance: WITH_MILES.includes(region) ? 'mi' : 'km',
      temperature: UNITED_STATES.includes(region) ? 'F' : 'C',
      pressure: WITH_PSI.includes(region) ? 'psi' : metricPressure,
    },
    currency: CURRENCY_OF_REGION[region] ?? 'USD',
  };
}
