export default {
  accent: '#FFB02E',
  figure: '#FFE2A8',
  quiet: '#B0874A',
  line: '#7A5012',
  unlit: '#1F1404',
};
