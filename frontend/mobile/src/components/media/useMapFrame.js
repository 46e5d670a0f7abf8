import { useState } from 'react';
import { frameAround, servesFor } from '@/utils/mapFrame';

// Above and below, there must be room for a pin and its title.
const ROUTE_MARGIN = { wide: 1.3, high: 1.7 };

/** A frame around what a map shows, which stays put while that moves a little. Null until there is a point. */
export default function useMapFrame({ pins, dots, lines }, aspect = 1) {
  const wanted =
    lines.length > 0
      ? frameAround(
          lines.flatMap(line => line.points),
          { ...ROUTE_MARGIN, wide: ROUTE_MARGIN.wide / aspect },
        )
      : frameAround(pins.length > 0 ? pins : dots.slice(0, 1));
  const [shown, setShown] = useState(wanted);
  if (wanted && !(shown && servesFor(shown, wanted))) {
    setShown(wanted);
  }
  return shown;
}
