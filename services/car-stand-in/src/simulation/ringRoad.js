const RADIUS_MILES = 5;
const MILES_PER_DEGREE = 69.09;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Where a car is after `miles` on a circular road that leaves its home heading north. */
export function placeOnRingRoad(home, miles) {
  const turnedRad = miles / RADIUS_MILES;
  const northMiles = RADIUS_MILES * Math.sin(turnedRad);
  const eastMiles = RADIUS_MILES * (1 - Math.cos(turnedRad));
  const milesPerDegreeEast =
    MILES_PER_DEGREE * Math.cos(home.latitude * RADIANS_PER_DEGREE);
  return {
    latitude: home.latitude + northMiles / MILES_PER_DEGREE,
    longitude: home.longitude + eastMiles / milesPerDegreeEast,
    headingDeg: (turnedRad / RADIANS_PER_DEGREE) % 360,
  };
}
