// A drawing is a function from a source of chance and an ink to marks, in lists nested to any depth.
// It spans about -50 to 50 both ways, with y pointing down.
// A mark is `{steps, isFilled, weight, width, isCut}`; a step is an SVG command with its points.

const POINTS_TAKEN = { M: 1, L: 1, Q: 2, C: 3 };

/** Reads the absolute SVG commands M, L, H, V, Q, C and Z. */
function stepsOf(path) {
  const steps = [];
  for (const [, command, rest] of path.matchAll(/([A-Z])([^A-Z]*)/g)) {
    const numbers = (rest.match(/-?[\d.]+(e-?\d+)?/g) ?? []).map(Number);
    const [x, y] = steps.at(-1)?.points.at(-1) ?? [];
    if (command === 'Z') {
      steps.push({ command, points: [] });
    } else if (command === 'H' || command === 'V') {
      steps.push({
        command: 'L',
        points: [command === 'H' ? [numbers[0], y] : [x, numbers[0]]],
      });
    } else {
      for (
        let next = command;
        numbers.length;
        next = next === 'M' ? 'L' : next
      ) {
        steps.push({
          command: next,
          points: Array.from({ length: POINTS_TAKEN[next] }, () =>
            numbers.splice(0, 2),
          ),
        });
      }
    }
  }
  return steps;
}

export const pathOf = ({ steps }) =>
  steps.map(({ command, points }) => command + points.join(' ')).join('');

/** Nested marks as one list, without the parts that chance left out. */
export const listed = marks => [marks].flat(Infinity).filter(Boolean);

/** `weight` is a multiple of the pen that the picture is drawn with. */
export const line = (path, weight = 1) => ({ steps: stepsOf(path), weight });
export const fill = path => ({ steps: stepsOf(path), isFilled: true });

/** A line that keeps its width whatever the pen: a limb, a belt. */
export const band = (path, width) => ({ steps: stepsOf(path), width });

/** Erases instead of drawing. */
export const cut = (...marks) =>
  listed(marks).map(mark => ({ ...mark, isCut: !mark.isCut }));

/** The look of a line icon: filled shapes and wide bands become outlines. */
export const hollow = marks =>
  listed(marks).map(mark => {
    const { steps, width, isFilled, isCut } = mark;
    if (isFilled && !isCut) {
      return [cut(mark), { steps, weight: 0.7 }];
    }
    return width > 9 && !isCut
      ? [{ steps, width: width + 4 }, cut({ steps, width: width - 4 })]
      : mark;
  });

export const bent = (marks, move) =>
  listed(marks).map(mark => ({
    ...mark,
    steps: mark.steps.map(({ command, points }) => ({
      command,
      points: points.map(move),
    })),
  }));

export const placed = (marks, left, top, scale = 1, scaleY = scale) =>
  bent(marks, ([x, y]) => [left + x * scale, top + y * scaleY]).map(mark => ({
    ...mark,
    width: mark.width && mark.width * scale,
    weight: mark.weight && mark.weight * Math.sqrt(scale),
  }));

export const mirrored = marks => bent(marks, ([x, y]) => [-x, y]);
export const withMirror = (...marks) => [marks, mirrored(marks)];
export const eitherWay = (random, marks, chance = 0.5) =>
  random.chance(chance) ? mirrored(marks) : marks;

const radians = degrees => (degrees * Math.PI) / 180;

export function turned(marks, degrees) {
  const [cos, sin] = [Math.cos(radians(degrees)), Math.sin(radians(degrees))];
  return bent(marks, ([x, y]) => [x * cos - y * sin, x * sin + y * cos]);
}

/** `count` values evenly spaced from `first` to `last`. */
export const spread = (count, first, last) =>
  Array.from(
    { length: count },
    (_, index) => first + ((last - first) * index) / (count - 1),
  );

/** The path of an arc. Angles are degrees clockwise from three o'clock. */
export function arc(x, y, radius, from, to) {
  const count = Math.ceil(Math.abs(to - from) / 45);
  const half = (to - from) / count / 2;
  const at = (angle, reach) =>
    `${x + reach * Math.cos(radians(angle))} ${y + reach * Math.sin(radians(angle))}`;
  const curves = spread(count + 1, from, to)
    .slice(1)
    .map(
      end =>
        `Q${at(end - half, radius / Math.cos(radians(half)))} ${at(end, radius)}`,
    );
  return `M${at(from, radius)}${curves.join('')}`;
}

export const circle = (x, y, radius) => `${arc(x, y, radius, 0, 360)}Z`;
export const dot = (x, y, radius) => fill(circle(x, y, radius));

export const box = (left, top, right, bottom, corner = 0) =>
  `M${left + corner} ${top}H${right - corner}Q${right} ${top} ${right} ${top + corner}` +
  `V${bottom - corner}Q${right} ${bottom} ${right - corner} ${bottom}` +
  `H${left + corner}Q${left} ${bottom} ${left} ${bottom - corner}` +
  `V${top + corner}Q${left} ${top} ${left + corner} ${top}Z`;

export function boundsOf(marks) {
  const bounds = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const { steps } of listed(marks)) {
    for (const [x, y] of steps.flatMap(step => step.points)) {
      bounds.left = Math.min(bounds.left, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.right = Math.max(bounds.right, x);
      bounds.bottom = Math.max(bounds.bottom, y);
    }
  }
  return bounds;
}

/** Marks moved to the middle and scaled to `size` along their longer side. */
export function centred(marks, size) {
  const { left, top, right, bottom } = boundsOf(marks);
  const scale = size / Math.max(right - left, bottom - top);
  return placed(
    marks,
    (-scale * (left + right)) / 2,
    (-scale * (top + bottom)) / 2,
    scale,
  );
}

/** Stretches marks to fill a box of the given centre and size. */
export function fitted(marks, x, y, width, height) {
  const { left, top, right, bottom } = boundsOf(marks);
  return bent(marks, point => [
    x + width * ((point[0] - left) / (right - left) - 0.5),
    y + height * ((point[1] - top) / (bottom - top) - 0.5),
  ]);
}
