export const GROUND = '#000000';

/** The colours that mean the same in every theme. Each theme's palettes start from these. */
export const SIGNAL_INKS = {
  day: { caution: '#FFD25E', alarm: '#FF5A4E', unknown: '#8A968F' },
  night: { caution: '#B8963F', alarm: '#E2443A', unknown: '#6E7A74' },
};
