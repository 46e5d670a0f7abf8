import { LAMPS, symbolOf } from '@/models/lamps/catalogue';
import { heightOf, longSideOf, widthOf } from '@/models/lamps/raster';
import { ARTWORK } from './artwork';
import { bent, boundsOf, fitted, pathOf } from './artwork/marks';

const SIDE = 100;
const SYMBOL_SIZE = 68;
const PEN = 6;

// Stands in for chance: always the middle value and the first choice.
const PLAINEST = {
  between: (low, high) => (low + high) / 2,
  chance: probability => probability > 0.5,
  pick: ([first]) => first,
};

function shapesOf([draw]) {
  const marks = draw(PLAINEST);
  const bounds = boundsOf(marks);
  const unit = SYMBOL_SIZE / longSideOf(bounds);
  const tenths = value => Math.round(value * 10) / 10;
  const centred = fitted(
    marks,
    SIDE / 2,
    SIDE / 2,
    widthOf(bounds) * unit,
    heightOf(bounds) * unit,
  );
  return bent(centred, point => point.map(tenths)).map(mark => ({
    path: pathOf(mark),
    ...(!mark.isFilled && {
      strokeWidth: tenths((mark.width ?? mark.weight * PEN) * unit),
    }),
    ...(mark.isCut && { isCut: true }),
  }));
}

/** Each symbol as the app shows it: shapes on a square of 100. */
export const appArtwork = () =>
  Object.fromEntries(
    LAMPS.map(lamp => [symbolOf(lamp), shapesOf(ARTWORK[lamp.id].drawings)]),
  );
