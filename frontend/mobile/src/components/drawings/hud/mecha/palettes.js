import { SIGNAL_INKS } from '../inks';

export default {
  day: {
    ...SIGNAL_INKS.day,
    numeral: '#FFEBC2',
    hollow: '#2B1B05',
    accent: '#FFB02E',
    figure: '#FFE2A8',
    quiet: '#C99D5A',
    line: '#7A5012',
    marker: '#FFFFFF',
  },
  night: {
    ...SIGNAL_INKS.night,
    numeral: '#D1934E',
    hollow: '#170C02',
    accent: '#B9661A',
    figure: '#C48C50',
    quiet: '#9C6E3E',
    line: '#4A2A0A',
    marker: '#D8C7A8',
  },
};
