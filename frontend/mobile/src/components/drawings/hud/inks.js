/** The colours that every theme shares. */
export const HUD_INKS = {
  ground: '#000000',
  caution: '#FFD25E',
  alarm: '#FF5A4E',
  unknown: '#6E7A74',
};
