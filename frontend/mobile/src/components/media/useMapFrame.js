import { useState } from 'react';
import { frameAround, servesFor } from '@/utils/mapFrame';

/** A frame around the points that stays put while they move a little. Null until there is a point. */
export default function useMapFrame(points) {
  const wanted = frameAround(points);
  const [shown, setShown] = useState(wanted);
  if (wanted && !(shown && servesFor(shown, wanted))) {
    setShown(wanted);
  }
  return shown;
}
