export { Fragment as FoldProvider } from 'react';

export const isTablet = () => false;

const asked = new URLSearchParams(location.search).get('posture');

export const useHalfFold = () =>
  ['tabletop', 'book'].includes(asked) ? asked : null;
