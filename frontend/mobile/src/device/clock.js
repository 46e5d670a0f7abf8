/** The app's only source of wall time, so that tests and simulations can replace it. */
export const clock = {
  now: () => Date.now(),
  sleep: ms => new Promise(resolve => setTimeout(resolve, ms)),
};
