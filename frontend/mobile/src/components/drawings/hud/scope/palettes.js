import { SIGNAL_INKS } from '../inks';

export default {
  day: {
    ...SIGNAL_INKS.day,
    numeral: '#FFFFFF',
    hollow: '#082433',
    accent: '#4FD8FF',
    figure: '#DDF5FC',
    quiet: '#97B6C2',
    deep: '#1667D8',
    line: '#1F5669',
    unlit: '#163A46',
    trailLightness: { newest: 64, oldest: 18 },
  },
  night: {
    ...SIGNAL_INKS.night,
    numeral: '#92B3C0',
    hollow: '#03111A',
    accent: '#3590AB',
    figure: '#84A7B3',
    quiet: '#637F8A',
    deep: '#103F80',
    line: '#12323E',
    unlit: '#0C2028',
    trailLightness: { newest: 36, oldest: 10 },
  },
};
