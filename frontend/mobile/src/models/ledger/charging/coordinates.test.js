import { geofenceSchema, readFields } from './chargingForms';
import { readCoordinatePair } from './coordinates';

const positionIn = texts => readFields(geofenceSchema, ['lat', 'lng'], texts);

test.each([
  '37.335, -122.01',
  ' (37.33500000000000,\u2212122.01) ',
  '37,335; -122,01',
  '\u200e37.335°, -122.01°',
  '37,33500° N, 122,01000° W',
  '37°20\'06.0"N 122°00\'36.0"W',
  '37º 20′ 6″ n, 122º 0′ 36″ w',
  'N 37° 20.1’ W 122° 0.6’',
  'geo:37.335,-122.01?z=17',
  'https://maps.apple.com/?ll=37.335,-122.01&q=Pin',
  'https://www.google.com/maps/@37.335,-122.01,17z',
  'https://www.google.com/maps/place/Pin/@37.3,-122.2,12z/data=!3d37.335!4d-122.01',
])('reads the pasted position %s', text => {
  expect(positionIn(readCoordinatePair(text))).toEqual({
    lat: 37.335,
    lng: -122.01,
  });
});

test.each([
  '52,5163',
  '52.5',
  '13.4° E, 52.5° N',
  'https://maps.app.goo.gl/a1',
])('finds no pair in %s', text => {
  expect(readCoordinatePair(text)).toBeNull();
});

test('reads a compass letter only in the field that it fits', () => {
  expect(positionIn({ lat: '33.86 S', lng: '151.2E' })).toEqual({
    lat: -33.86,
    lng: 151.2,
  });
  expect(positionIn({ lat: '13.4 E', lng: '52.5 N' })).toBeNull();
  expect(positionIn({ lat: "52°75' N", lng: '13.4' })).toBeNull();
});
