import { Platform } from 'react-native';
import { answerWidgets } from '@/background/widgets';
import { saveReading } from '@/services/status/readingService';
import { aReading } from './fixtures';
import { givenLinkedOwner } from './linkedOwner';
import { tellWidget } from './natives/react-native-android-widget';
import { widgetKit } from './natives/react-native-widgetkit';

export const WIDGETS = ['SmallWidget', 'MediumWidget', 'LargeWidget'];
export const TAKEN_AT_MS = new Date(2025, 0, 7, 14, 2).getTime();
export const NOT_CONNECTED = {
  title: 'EV Telemetry',
  notice: 'Open the app to connect your car.',
  snapshot: null,
};

export const onIphoneWidget = () =>
  JSON.parse(widgetKit.shown['group.app.evtelemetry']?.glance ?? null);

export const tellWidgets = action =>
  Promise.all(WIDGETS.map(name => tellWidget(name, action)));

export async function givenAndroidWidgets() {
  jest.replaceProperty(Platform, 'OS', 'android');
  answerWidgets();
  await tellWidgets('WIDGET_ADDED');
}

export async function givenOwnerWithReading() {
  await givenLinkedOwner();
  await saveReading(aReading(TAKEN_AT_MS, { lat: 47.37689, lng: 8.54169 }));
}
