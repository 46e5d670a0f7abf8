// A widget as plain data, which Android's home screen and the preview in Settings both paint.
// A node is a box, `{style, children, link?, spoken?}`, or a text, `{style, text, lines}`.
import { isLocked } from './glance';

const REGULAR = 'Inter-Regular';
const SEMI_BOLD = 'Inter-SemiBold';
const WASH = '#0000002E';

const column = (style, ...children) => ({
  style,
  children: children.filter(Boolean),
});
const row = (style, ...children) =>
  column({ flexDirection: 'row', ...style }, ...children);
const spring = column({ flex: 1 });

const lettered =
  fontFamily =>
  (text, fontSize, color, lines = 1) => ({
    text,
    lines,
    style: { fontFamily, fontSize, color },
  });
const plain = lettered(REGULAR);
const strong = lettered(SEMI_BOLD);

const chargeBar = (barPct, colors) =>
  row(
    { height: 6, marginVertical: 4, borderRadius: 3, backgroundColor: WASH },
    column({ flex: barPct, borderRadius: 3, backgroundColor: colors.accent }),
    column({ flex: 100 - barPct }),
  );

const headline = ({ title, snapshot }, colors) =>
  column(
    { flex: 1 },
    row(
      { gap: 6 },
      column({ flex: 1 }, strong(title, 13, colors.onHero)),
      strong(snapshot.charge, 13, colors.accent),
    ),
    plain(snapshot.state, 11, colors.onHeroVariant),
    spring,
    strong(snapshot.range, 28, colors.onHero),
    chargeBar(snapshot.barPct, colors),
    plain(snapshot.charging, 11, colors.onHero),
    plain(snapshot.asOf, 11, colors.onHeroVariant),
  );

// A warning is set dark on cream, since no red or amber is legible on the green.
const inksFor = ({ warns }, colors) =>
  warns
    ? { ground: colors.accent, main: colors.hero, soft: colors.hero }
    : { ground: WASH, main: colors.onHero, soft: colors.onHeroVariant };

function cabinLine(fact, colors) {
  const { ground, main } = inksFor(fact, colors);
  const badge = {
    paddingHorizontal: 5,
    borderRadius: 5,
    backgroundColor: ground,
  };
  return column(
    {},
    row(
      {},
      plain(fact.label, 12, colors.onHeroVariant),
      spring,
      row(fact.warns ? badge : {}, strong(fact.value, 12, main)),
    ),
    fact.note && row({}, spring, plain(fact.note, 10, colors.onHeroVariant)),
  );
}

const cabinLines = ({ snapshot }, colors) =>
  column(
    { flex: 1 },
    ...snapshot.cabin.flatMap(fact => [cabinLine(fact, colors), spring]),
  );

const TILE = { flex: 1, justifyContent: 'center', paddingHorizontal: 10 };

function tireTile(fact, colors) {
  const { ground, main, soft } = inksFor(fact, colors);
  return column(
    { ...TILE, borderRadius: 12, backgroundColor: ground },
    plain(fact.label, 11, soft),
    strong(fact.value, 16, main),
    fact.note && strong(fact.note, 10, soft),
  );
}

const axle = (tires, colors) =>
  row({ flex: 1, gap: 6 }, ...tires.map(fact => tireTile(fact, colors)));

const shortcuts = (glance, colors) =>
  row(
    { height: 44, gap: 6 },
    ...glance.shortcuts.map(({ label, link }) => ({
      link,
      spoken: `Open ${label}`,
      ...column(
        {
          ...TILE,
          borderRadius: 22,
          borderWidth: 1,
          borderColor: colors.onHeroVariant,
        },
        row({ justifyContent: 'center' }, strong(label, 13, colors.onHero)),
      ),
    })),
  );

const beside = (glance, colors, style, ...rest) =>
  row(
    { gap: 18, ...style },
    headline(glance, colors),
    column({ flex: 1 }, cabinLines(glance, colors), ...rest),
  );

const FACES = {
  small: headline,
  medium: (glance, colors) =>
    beside(glance, colors, { flex: 1 }, shortcuts(glance, colors)),
  large: (glance, colors) =>
    column(
      { flex: 1, gap: 6 },
      beside(glance, colors, { height: 122, marginBottom: 4 }),
      axle(glance.snapshot.tires.slice(0, 2), colors),
      axle(glance.snapshot.tires.slice(2), colors),
      shortcuts(glance, colors),
    ),
};

const message = (title, text, colors) =>
  column(
    { gap: 6 },
    strong(title, 13, colors.onHero),
    plain(text, 13, colors.onHeroVariant, 5),
  );

function faceFor(glance, size, colors, nowMs) {
  const { title, notice, snapshot, link, upgrade } = glance;
  if (isLocked(glance, size, nowMs)) {
    return [message(title, upgrade.label, colors), upgrade.link];
  }
  return [
    snapshot ? FACES[size](glance, colors) : message(title, notice, colors),
    link,
  ];
}

// A shortcut speaks for itself.
const wordsIn = node =>
  node.link ? [] : (node.children?.flatMap(wordsIn) ?? node.text);

export function widgetLayout(glance, size, colors, nowMs) {
  const [face, link] = faceFor(glance, size, colors, nowMs);
  return {
    link,
    spoken: wordsIn(face).join(', '),
    ...column(
      { flex: 1, padding: 14, borderRadius: 22, backgroundColor: colors.hero },
      face,
    ),
  };
}
