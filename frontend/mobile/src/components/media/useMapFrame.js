import { useState } from 'react';
import { frameAround, servesFor } from '@/utils/mapFrame';

const ROUTE_MARGIN = 1.6;

/** A frame around what a map shows, which stays put while that moves a little. Null until there is a point. */
export default function useMapFrame({ pins, dots, lines }) {
  const wanted =
    lines.length > 0
      ? frameAround(
          lines.flatMap(line => line.points),
          ROUTE_MARGIN,
        )
      : frameAround(pins.length > 0 ? pins : dots.slice(0, 1));
  const [shown, setShown] = useState(wanted);
  if (wanted && !(shown && servesFor(shown, wanted))) {
    setShown(wanted);
  }
  return shown;
}
