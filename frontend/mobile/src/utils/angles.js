export function toRadians(degrees) {
  'worklet';
  return (degrees * Math.PI) / 180;
}

/** The same direction, from 0 up to 360. */
export function onCompass(degrees) {
  'worklet';
  return ((degrees % 360) + 360) % 360;
}

/** The short way from one direction to another, positive clockwise. */
export function shortTurnDeg(fromDeg, toDeg) {
  'worklet';
  return onCompass(toDeg - fromDeg + 180) - 180;
}
