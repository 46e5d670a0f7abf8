import { linesPath, times } from '../geometry';

const TICK_COUNT = 20;
const TICKS_A_QUARTER = TICK_COUNT / 4;

/** The speed ring, unrolled: a rim with ticks beneath it. */
export function meterLayers({ centre: [x, y], width }, inks) {
  const left = x - width / 2;
  const rim = linesPath([
    [
      [left, y - 3],
      [left + width, y - 3],
    ],
  ]);
  const ticks = times(TICK_COUNT + 1, index => {
    const at = left + 1 + ((width - 2) * index) / TICK_COUNT;
    return [
      [at, y + 2],
      [at, y + (index % TICKS_A_QUARTER === 0 ? 8 : 5)],
    ];
  });
  const gauge = ink => [
    { path: rim, ink, stroke: 6 },
    { path: linesPath(ticks), ink, stroke: 1.5 },
  ];
  return {
    plain: [{ path: rim, ink: inks.line, stroke: 1.5 }],
    empty: gauge(inks.unlit),
    full: gauge(inks.accent),
  };
}
