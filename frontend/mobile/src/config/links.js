/** The app's own scheme: widgets, notifications and the sign-in return open it. */
export const LINK_PREFIX = 'evtelemetry://';
