const MOST_ENTRIES = 100;
const LONGEST_ENTRY = 3000;
const MOST_CAUSES = 3;

const PRIVATE_PARTS = [
  // Parsers and validators quote the value that they refuse.
  [/".*"|`.*`/g, '[text]'],
  [/\?[\w%]+=\S*/g, '?[query]'],
  [/Bearer \S+|eyJ[\w.-]+/g, '[token]'],
  [/(?=[\w+=-]{0,23}\d)[\w+=-]{24,}/g, '[token]'],
  [/(?=[A-Z]{0,16}\d)[A-Z\d]{17}/g, '[VIN]'],
  [/-?\b\d{1,3}\.\d{2,}\b/g, '[number]'],
];

const redact = text =>
  PRIVATE_PARTS.reduce(
    (rest, [part, label]) => rest.replace(part, label),
    text,
  );

function describe(error, depth = 0) {
  const message = String(error?.message ?? error);
  const stack = String(error?.stack ?? '');
  // Only some engines start a stack with the message.
  const own = (stack.includes(message) ? stack : `${message}\n${stack}`).slice(
    0,
    LONGEST_ENTRY / MOST_CAUSES,
  );
  return error?.cause && depth + 1 < MOST_CAUSES
    ? `${own}\nCaused by ${describe(error.cause, depth + 1)}`
    : own;
}

/** The log with an error added, free of tokens, VINs and positions. A repeat only counts up, so it pushes nothing out. */
export function withError(entries, error, atMs) {
  const text = redact(describe(error)).trim();
  const count = (entries.find(entry => entry.text === text)?.count ?? 0) + 1;
  return [
    { atMs, text, count },
    ...entries.filter(entry => entry.text !== text),
  ].slice(0, MOST_ENTRIES);
}

export const logText = (entries, heading) =>
  [
    heading,
    ...entries.map(
      ({ atMs, count, text }) =>
        `${new Date(atMs).toISOString()} (×${count})\n${text}`,
    ),
  ].join('\n\n');
