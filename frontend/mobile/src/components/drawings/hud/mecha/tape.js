import { onCompass } from '@/utils/angles';
import { linesPath, shapesPath, times } from '../geometry';
import { setCentred } from '../lettering';

const PX_PER_DEGREE = 3;
const TICK_DEG = 5;
const LABEL_DEG = 15;
const LABELS_EACH_SIDE = 4;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

// The ticks repeat from label to label, so a strip little wider than the window serves every heading.
export function buildTape({ y, halfWidth }, { inks, bake }) {
  const reachDeg = (LABELS_EACH_SIDE + 1) * LABEL_DEG;
  const ticks = times((2 * reachDeg) / TICK_DEG + 1, index => {
    const degrees = index * TICK_DEG - reachDeg;
    const x = degrees * PX_PER_DEGREE;
    return [
      [x, y],
      [x, y - (degrees % LABEL_DEG === 0 ? 11 : 6)],
    ];
  });
  const across = [
    [-halfWidth - 1, y - 14],
    [halfWidth + 1, y - 14],
  ];
  const pointer = [
    [0, y - 5],
    [8, y + 8],
    [-8, y + 8],
  ];
  const fadedEnds = ['black', 'transparent', 'transparent', 'black'];
  return {
    window: { x: -halfWidth, y: y - 29, width: 2 * halfWidth, height: 30 },
    ticks: bake([{ path: linesPath(ticks), ink: inks.accent, stroke: 1.5 }]),
    cover: bake([
      {
        path: linesPath([across]),
        stroke: 32,
        gradient: { inks: fadedEnds, along: across },
      },
      { path: shapesPath([pointer]), ink: inks.figure },
    ]),
  };
}

function headingText(headingDeg) {
  'worklet';
  const point = COMPASS_POINTS[Math.round(headingDeg / 45) % 8];
  return `${point} ${String(Math.round(headingDeg) % 360).padStart(3, '0')}°`;
}

function labelsAround(middleDeg, { y, labelMetrics }) {
  'worklet';
  const labels = [];
  for (let step = -LABELS_EACH_SIDE; step <= LABELS_EACH_SIDE; step++) {
    const bearing = onCompass(middleDeg + step * LABEL_DEG);
    const text = COMPASS_POINTS[bearing / 45] ?? String(bearing);
    const x = step * LABEL_DEG * PX_PER_DEGREE;
    labels.push(setCentred(labelMetrics, text, [x, y - 21]));
  }
  return labels.flat();
}

export function poseTape({ gauge, headingDeg }, tape) {
  'worklet';
  const known = gauge.headingDeg !== null;
  const middleDeg = Math.round(headingDeg / LABEL_DEG) * LABEL_DEG;
  const text = known ? headingText(gauge.headingDeg) : '– – –';
  return {
    heading: setCentred(tape.headingMetrics, text, [0, tape.y - 47]),
    tapeLabels: known ? labelsAround(middleDeg, tape) : [],
    tapeShift: [{ translateX: (middleDeg - headingDeg) * PX_PER_DEGREE }],
  };
}
