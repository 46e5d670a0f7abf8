import {
  appleWatch,
  finishActivation,
} from '@test/natives/react-native-watch-connectivity';
import { sendToWatch } from './wristwatch';

test('an Apple Watch gets the newest glance once its link has activated', async () => {
  appleWatch.activated = false;
  await sendToWatch('older');
  await sendToWatch('newest');
  expect(appleWatch.context).toBeNull();

  finishActivation();
  expect(appleWatch.context).toEqual({ glance: '"newest"' });
});
