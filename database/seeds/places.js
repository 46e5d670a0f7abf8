const place = (name, lat, lng, charger = null) => ({ name, lat, lng, charger });
const slow = (kw, usdPerKwh) => ({ kw, usdPerKwh, fast: false });
const fast = (kw, usdPerKwh) => ({ kw, usdPerKwh, fast: true });

/** Made-up places, set on dry land so that they look right on a map. */
export const PLACES = {
  home: place('Home', 38.5512, -121.7602, slow(11, 0.15)),
  office: place('Office', 38.5791, -121.5109),
  campus: place('Campus', 38.6785, -121.7733),
  studio: place('Studio', 38.4455, -121.8233),
  workshop: place('Workshop', 38.5249, -121.9708),
  gym: place('Gym', 38.5604, -121.7011),
  market: place('Orchard Market', 38.5398, -121.7188, slow(11, 0.28)),
  cinema: place('Riverside Garage', 38.5816, -121.5003, slow(7, 0.33)),
  park: place('Park', 38.4931, -122.0289),
  lake: place('Lake', 39.0301, -120.4302),
  coast: place('Coast', 38.4497, -123.1156),
  orchards: place('Orchards', 39.7285, -121.8375),
  foothills: place('Foothills Supercharger', 38.8966, -120.9, fast(250, 0.42)),
  vineyard: place('Vineyard Supercharger', 38.4405, -122.71, fast(150, 0.47)),
  junction: place('Junction Fast Charge', 39.3638, -121.69, fast(120, 0.56)),
};

/** Days out that need a fast charge on the way back. */
export const DAY_TRIPS = [
  { destination: PLACES.lake, chargingStop: PLACES.foothills },
  { destination: PLACES.coast, chargingStop: PLACES.vineyard },
  { destination: PLACES.orchards, chargingStop: PLACES.junction },
];
