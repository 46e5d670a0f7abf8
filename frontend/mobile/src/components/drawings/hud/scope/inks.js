export default {
  accent: '#4FD8FF',
  figure: '#DDF5FC',
  quiet: '#7C9CA8',
  deep: '#1667D8',
  line: '#1B4C5E',
  unlit: '#12303A',
};
