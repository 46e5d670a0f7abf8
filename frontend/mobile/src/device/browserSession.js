import InAppBrowser from 'react-native-inappbrowser-reborn';
import { signInReturnUrl } from './host';

/** Shows a sign-in page. Resolves to the address that it returned to, or null if the owner closed it. */
export async function openBrowserSession(url) {
  const result = await InAppBrowser.openAuth(url, signInReturnUrl, {
    // iOS keeps no cookie, so signing out of the app leaves nobody signed in.
    ephemeralWebSession: true,
    // Android would close the page when the owner fetches a code from another app.
    showInRecents: true,
  });
  return result.type === 'success' ? result.url : null;
}
