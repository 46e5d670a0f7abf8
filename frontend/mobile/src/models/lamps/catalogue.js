import catalogue from '@/assets/lamps/catalogue.json';

/** In the order of the model's outputs, which end with one more for "none". Retrain after any reordering. */
export const LAMPS = catalogue;

export const SEVERITIES = {
  stop: 'Act now',
  check: 'Check soon',
  info: 'Information',
};

export const COLOR_NAMES = {
  red: 'Red',
  amber: 'Amber',
  green: 'Green',
  blue: 'Blue',
  grey: 'Gray',
};

/** Names a lamp's artwork. Only lamps that share a symbol state it. */
export const symbolOf = lamp => lamp.symbol ?? lamp.id;

export const inOtherColors = lamp =>
  LAMPS.filter(other => other !== lamp && symbolOf(other) === symbolOf(lamp));

export const lampById = id => LAMPS.find(lamp => lamp.id === id) ?? null;
