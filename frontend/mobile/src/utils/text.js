export const UNKNOWN = '–';

// Building a formatter is slow on Hermes, so each is built once.
const formatters = [];

/** "1,234.5". A value that rounds to zero has no minus sign. */
export function formatNumber(value, decimals = 0) {
  formatters[decimals] ??= new Intl.NumberFormat('en-US', {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  return formatters[decimals].format(value).replace(/^-(?=[0.]+$)/, '');
}

/** "1 reading", "3 readings". */
export const countOf = (count, noun, plural = `${noun}s`) =>
  `${formatNumber(count)} ${count === 1 ? noun : plural}`;

export const capitalize = text => text.charAt(0).toUpperCase() + text.slice(1);

/** "a, b and c". */
export const joined = parts =>
  parts.length < 2
    ? parts[0]
    : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;

export const about = (isEstimate, figure) =>
  isEstimate ? `About ${figure}` : figure;

/** Keeps a short last word, such as a unit or "PM", from wrapping onto a line of its own. */
export const withoutOrphan = text => text.replace(/ (?=\S{1,3}$)/, '\u00a0');
