const PARTS =
  /^(?<before>\D+\.\s|[^\d.,]*)(?<figure>[\d.,](?:[\d.,'\s]*[\d.,])?)(?<after>[^\d.,].*)?$/;
const PLAIN = /^(?<whole>\d*)(?:[.,](?<fraction>\d*))?$/;
const GROUPED =
  /^(?<whole>[1-9]\d{0,2}([.,'\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](?<fraction>\d*))?$/;
const LONGEST_TEXT = 40;

/** Typed or pasted text with plain digits, dashes, quotes and spaces, and no invisible marks. */
export const tidyTyping = text =>
  text
    .replace(/º/g, '°')
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[−–]/g, '-')
    .replace(/[’′]/g, "'")
    .replace(/”/g, '"')
    .replace(/\s+/g, ' ')
    .trim();

const squeeze = text => text.toLowerCase().replace(/[\s.+-]/g, '');

function readAs(pattern, figure, sign) {
  const { whole = '', fraction = '' } = pattern.exec(figure)?.groups ?? {};
  return whole || fraction
    ? {
        value: Number(`${sign}${whole.replace(/\D/g, '')}.${fraction}`) + 0,
        decimals: fraction.replace(/0+$/, '').length,
      }
    : null;
}

/** A number cut to a field's decimals that still looks like a fraction. Halves round up, as 1.005 does not in binary. */
function asFraction(value, decimals) {
  const rounded = Math.round(Number(`${value}e${decimals}`)) / 10 ** decimals;
  return toTypedNumber(
    rounded,
    decimals,
    Number.isInteger(rounded) ? Math.min(2, decimals) : 0,
  );
}

/**
 * Reads a number as people type it: "1,80", " 1 234,50 ", "$12", "20 kWh". Gives `{value}`, with null for empty text,
 * or `{problem}`, a message for the owner. `units` are the spellings allowed beside the figure, the usual one first.
 */
export function readTypedNumber(text, { decimals, max, units = [] }) {
  const tidy = tidyTyping(text);
  if (tidy === '') {
    return { value: null };
  }
  const {
    before = '',
    figure = '',
    after = '',
  } = (tidy.length <= LONGEST_TEXT && PARTS.exec(tidy)?.groups) || {};
  // "12,-" is a round price, while "12-" is how some ledgers write minus 12.
  const sign = before.includes('-') || /\d\s*-$/.test(tidy) ? '-' : '';
  const plain = readAs(PLAIN, figure, sign);
  const grouped = readAs(GROUPED, figure, sign);
  const strangers = [before, after]
    .map(squeeze)
    .filter(word => word && !units.map(squeeze).includes(word));
  if (!plain && !grouped) {
    return {
      problem: `Enter a number, such as ${decimals > 0 ? '12.5' : '120'}.`,
    };
  }
  if (strangers.length > 0) {
    return {
      problem:
        units.length > 0
          ? `Enter this in ${units[0]}, not “${strangers[0]}”.`
          : 'Enter the number alone.',
    };
  }

  // "1,234" and "1.234" read both ways. The field's limits may settle it, and the app itself groups with commas.
  const couldBeGrouped = grouped && (!plain || Math.abs(grouped.value) <= max);
  const couldBePlain = plain && decimals >= (figure.includes('.') ? 1 : 3);
  if (couldBePlain && couldBeGrouped) {
    return {
      problem: `“${figure}” can be read two ways. Type ${grouped.value} or ${asFraction(plain.value, decimals)}.`,
    };
  }
  const reading = couldBeGrouped ? grouped : plain;
  if (reading.decimals > decimals) {
    return {
      problem:
        decimals === 0
          ? 'Enter a whole number.'
          : `Use at most ${decimals} decimals.`,
    };
  }
  return { value: reading.value };
}

/** A stored number as text to edit, which `readTypedNumber` reads back without doubt. Null is empty. */
export function toTypedNumber(value, mostDecimals, leastDecimals = 0) {
  if (value === null) {
    return '';
  }
  const rounded = Number(value.toFixed(mostDecimals));
  const short = rounded.toFixed(leastDecimals);
  const text = Number(short) === rounded ? short : String(rounded);
  return /^-?[1-9]\d{0,2}\.\d{3}$/.test(text) ? `${text}0` : text;
}
