// Positions as map apps copy them.
import { tidyTyping, toTypedNumber } from '@/utils/typedNumber';

// A ten-centimetre step.
const DEGREE_DECIMALS = 6;
const LONGEST_LINK = 2000;

const FIGURE = String.raw`\d{1,3}(?:[.,]\d+)?`;
const SIGNED = String.raw`[+-]?\d{1,3}[.,]\d+`;
const ARC = String.raw`${FIGURE}(?: ?°(?: ?${FIGURE} ?'(?: ?${FIGURE} ?(?:"|''))?)?)?`;

const BY_COMPASS = {
  lat: `(?:${ARC} ?[NS]|[NS] ?${ARC})`,
  lng: `(?:${ARC} ?[EW]|[EW] ?${ARC})`,
};

const PAIRS = [
  String.raw`^\(?(${SIGNED})°?[ ,;/]+(${SIGNED})°?\)?$`,
  String.raw`^\(?(${BY_COMPASS.lat})[ ,;/]*(${BY_COMPASS.lng})\)?$`,
  // In a link, the pin comes before the middle of the view.
  `!3d(${SIGNED})!4d(${SIGNED})`,
  `[?&](?:q|ll|query|coordinate)=(${SIGNED})(?:,|%2C)(${SIGNED})`,
  `(?:/@|^geo:)(${SIGNED}),(${SIGNED})`,
].map(pattern => new RegExp(pattern, 'i'));

export const toTypedDegrees = degrees =>
  toTypedNumber(degrees, DEGREE_DECIMALS);

/** "122.009° W" or 52°30'59"N as a signed decimal, if it fits the `axis`: 'lat' or 'lng'. Other text stays. */
export function withoutCompass(text, axis) {
  const tidy = tidyTyping(text);
  if (!new RegExp(`^${BY_COMPASS[axis]}$`, 'i').test(tidy)) {
    return text;
  }
  const [degrees, minutes = 0, seconds = 0] = tidy
    .match(new RegExp(FIGURE, 'g'))
    .map(figure => Number(figure.replace(',', '.')));
  const sign = /[SW]/i.test(tidy) ? -1 : 1;
  return minutes <= 60 && seconds <= 60
    ? toTypedDegrees(sign * (degrees + minutes / 60 + seconds / 3600))
    : text;
}

/** The `{lat, lng}` texts in a pair such as "52.5163, 13.3777" or in a map link, or null. */
export function readCoordinatePair(text) {
  const tidy = tidyTyping(text.slice(0, LONGEST_LINK));
  const [, lat, lng] = PAIRS.map(pair => pair.exec(tidy)).find(Boolean) ?? [];
  return lat
    ? { lat: withoutCompass(lat, 'lat'), lng: withoutCompass(lng, 'lng') }
    : null;
}
