import { Linking } from 'react-native';
import { LINK_PREFIX } from '@/config/links';
import { givenOwner } from '@test/fixtures';
import { openApp, seeLabel } from '@test/openApp';
import { listenForEarlyLink } from './openingLink';

test('a link that comes after a background launch, before the first screen, is followed', async () => {
  await givenOwner();
  listenForEarlyLink();
  const [, onLink] = Linking.addEventListener.mock.lastCall;
  onLink({ url: `${LINK_PREFIX}handbook` });
  await openApp();

  await seeLabel('Search the handbook');
});
