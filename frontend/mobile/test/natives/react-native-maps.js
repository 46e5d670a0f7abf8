import { createElement, useImperativeHandle, useState } from 'react';

/** Its `region` prop is where the map is looking. */
export default function MapView({ ref, initialRegion, ...props }) {
  const [region, animateToRegion] = useState(initialRegion);
  useImperativeHandle(ref, () => ({ animateToRegion }), []);
  return createElement('MapView', { ...props, region });
}

export const Marker = props =>
  createElement('Marker', { ...props, testID: 'map-marker' });
export const Circle = props =>
  createElement('Circle', { ...props, testID: 'map-circle' });
