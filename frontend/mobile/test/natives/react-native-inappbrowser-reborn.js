import { phoneState } from '../phoneState';

/** `answer(url)` plays the owner on the sign-in page: it gives the return address, or null to close the page. */
export const signInPage = phoneState('signInPage', () => ({
  answer: async () => null,
}));

export default {
  async openAuth(pageUrl, returnUrl) {
    const url = await signInPage.answer(pageUrl);
    return url?.startsWith(returnUrl)
      ? { type: 'success', url }
      : { type: 'cancel' };
  },
};
