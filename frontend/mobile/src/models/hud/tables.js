import { mixed } from 'yup';
import { column } from '@/models/storage/columns';
import { describeTable } from '@/models/storage/describeTable';
import { between, isNumber, isTime } from '@/models/storage/valueChecks';

// Points are stored as lists, which halves their size.
const toList = ({ atS, lat, lng, speedKmh }) => [atS, lat, lng, speedKmh];
const fromList = ([atS, lat, lng, speedKmh]) => ({ atS, lat, lng, speedKmh });

const isPoint = ({ atS, lat, lng, speedKmh }) =>
  isTime(atS) &&
  between(-90, 90)(lat) &&
  between(-180, 180)(lng) &&
  (speedKmh === null || isNumber(speedKmh));

const pointLists = mixed(Array.isArray)
  .required()
  .test(lists =>
    lists.every(list => Array.isArray(list) && isPoint(fromList(list))),
  );

/** What the HUD recorded along the trip with this `id`. It is `kept` once the owner has said so. */
export const tripRouteTable = describeTable('trip_route', {
  columns: {
    id: column.text({ required: true }),
    vehicleId: column.car(),
    kept: column.flag({ required: true }),
    topKmh: column.decimal({ required: true }),
    peakG: column.decimal({ required: true }),
    points: column.json(pointLists, {
      required: true,
      encode: points => JSON.stringify(points.map(toList)),
      decode: text => JSON.parse(text).map(fromList),
    }),
  },
});
