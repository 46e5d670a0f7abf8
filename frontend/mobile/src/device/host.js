import { LINK_PREFIX } from '@/config/links';

export { configuredService } from '@/config/env';

/** Where `npm start` listens. A release build has no such place. */
export const localOrigin = () => (__DEV__ ? 'http://127.0.0.1:4310' : null);

export const signInReturnUrl = `${LINK_PREFIX}signed-in`;
