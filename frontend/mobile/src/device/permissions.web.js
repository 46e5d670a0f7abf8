const NAMES = { location: 'geolocation', camera: 'camera' };

// A browser prompts only when the capability is used.
const PROMPTS = {
  location: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        error =>
          resolve(
            error.code === error.PERMISSION_DENIED ? 'denied' : 'granted',
          ),
        { timeout: 1 },
      ),
    ),
  camera: () =>
    navigator.mediaDevices.getUserMedia({ video: true }).then(
      stream => {
        stream.getTracks().forEach(track => track.stop());
        return 'granted';
      },
      error => (error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    ),
};

export async function checkPermission(capability) {
  const { state } = await navigator.permissions.query({
    name: NAMES[capability],
  });
  return state === 'prompt' ? 'askable' : state;
}

export const requestPermission = capability => PROMPTS[capability]();

/** A page cannot open the browser's site settings. */
export const openSystemSettings = async () => false;
