import { createElement } from 'react';

export default function MapView(props) {
  return createElement('MapView', props);
}

export const Marker = props =>
  createElement('Marker', { ...props, testID: 'map-marker' });
export const Circle = props =>
  createElement('Circle', { ...props, testID: 'map-circle' });
export const Polyline = props =>
  createElement('Polyline', { ...props, testID: 'map-line' });
