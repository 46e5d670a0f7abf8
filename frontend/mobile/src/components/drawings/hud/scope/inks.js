export default {
  accent: '#4FD8FF',
  figure: '#DDF5FC',
  quiet: '#7C9CA8',
  deep: '#1667D8',
  line: '#17414F',
  unlit: '#12303A',
};
