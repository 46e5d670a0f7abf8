import { formatNumber } from '@/utils/text';
import { fromCelsius, fromKm } from '@/utils/units';
import BucketChart from './BucketChart';

const CHART_HEIGHT = 150;

export default function RangeAndCabinCharts({ history, units }) {
  const shared = { window: history, height: CHART_HEIGHT };
  const degreeDecimals = units.temperature === 'C' ? 1 : 0;

  return (
    <>
      <BucketChart
        {...shared}
        title="Range"
        field="rangeKm"
        toDisplay={km => fromKm(km, units)}
        minSpanY={40}
        formatY={distance => `${formatNumber(distance)} ${units.distance}`}
      />
      <BucketChart
        {...shared}
        title="Cabin temperature"
        field="cabinC"
        toDisplay={celsius => fromCelsius(celsius, units)}
        minSpanY={8}
        formatY={degrees =>
          `${formatNumber(degrees, degreeDecimals)} °${units.temperature}`
        }
      />
    </>
  );
}
