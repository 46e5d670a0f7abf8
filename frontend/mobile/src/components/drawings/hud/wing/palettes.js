import { SIGNAL_INKS } from '../inks';

// `plumage` is a feather's saturation and lightness at its root, middle and tip.
export default {
  day: {
    ...SIGNAL_INKS.day,
    // Thin strokes are lost in glare.
    numeralFace: 'strong',
    numeral: '#FFFFFF',
    hollow: '#0C2A20',
    accent: '#86E3BC',
    figure: '#E4F5EC',
    quiet: '#A3B8AD',
    plumage: ['62%, 22%', '62%, 47%', '88%, 78%'],
  },
  night: {
    ...SIGNAL_INKS.night,
    numeralFace: 'light',
    numeral: '#A2C9B6',
    hollow: '#04120D',
    accent: '#4F9C7C',
    figure: '#8BB09E',
    quiet: '#6C8277',
    plumage: ['55%, 10%', '55%, 24%', '42%, 42%'],
  },
};
