// A widget as plain data, which Android's home screen and the preview in Settings both paint.
// A node is a box, `{style, children, link?, spoken?}`, or a text, `{style, text, lines}`.
import { isLocked } from './glance';
import { stageAt } from './stages';

const REGULAR = 'Inter-Regular';
const SEMI_BOLD = 'Inter-SemiBold';
const WASH = '#0000002E';
const PALE = '#FFFFFF66';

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

// An estimated gain goes on from the measured level, in a paler ink.
function chargeBar({ barPct }, { doubtful, estimatePct }, colors) {
  const reachPct = Math.max(barPct, estimatePct);
  const part = (flex, backgroundColor, ...within) =>
    row({ flex, borderRadius: 3, backgroundColor }, ...within);
  return row(
    { height: 6, marginVertical: 4, borderRadius: 3, backgroundColor: WASH },
    part(
      reachPct,
      PALE,
      !doubtful && part(barPct, colors.accent),
      column({ flex: reachPct - barPct }),
    ),
    column({ flex: 100 - reachPct }),
  );
}

// A warning is set dark on cream, since no red or amber is legible on the green.
const inksFor = ({ warns }, colors) =>
  warns
    ? { ground: colors.accent, main: colors.hero, soft: colors.hero }
    : { ground: WASH, main: colors.onHero, soft: colors.onHeroVariant };

function value({ text, warns, fontSize }, colors) {
  const { ground, main } = inksFor({ warns }, colors);
  const badge = {
    paddingHorizontal: 5,
    borderRadius: 5,
    backgroundColor: ground,
  };
  return row(warns ? badge : {}, strong(text, fontSize, main));
}

function headline({ title, snapshot, stage }, colors) {
  const { note, doubtful } = stage;
  const dimmed = doubtful && colors.onHeroVariant;
  return column(
    { flex: 1 },
    row(
      { gap: 6 },
      column({ flex: 1 }, strong(title, 13, colors.onHero)),
      strong(snapshot.charge, 13, dimmed || colors.accent),
    ),
    plain(snapshot.state, 11, colors.onHeroVariant),
    spring,
    (doubtful ? plain : strong)(snapshot.range, 28, dimmed || colors.onHero),
    plain(snapshot.asOf, 12, colors.onHero),
    chargeBar(snapshot, stage, colors),
    note
      ? row({}, value({ text: note, warns: doubtful, fontSize: 11 }, colors))
      : plain(snapshot.charging, 11, colors.onHero),
  );
}

const cabinLine = ({ label, value: text, warns, note }, colors) =>
  column(
    {},
    row(
      {},
      plain(label, 12, colors.onHeroVariant),
      spring,
      value({ text, warns, fontSize: 12 }, colors),
    ),
    note && row({}, spring, plain(note, 10, colors.onHeroVariant)),
  );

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
  if (!snapshot) {
    return [message(title, notice, colors), link];
  }
  const stage = stageAt(snapshot, nowMs);
  return [FACES[size]({ ...glance, stage }, colors), link];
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
