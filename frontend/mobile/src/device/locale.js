export const deviceLocale = () =>
  new Intl.DateTimeFormat().resolvedOptions().locale;

/** Such as "Europe/Oslo". */
export const deviceTimeZone = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;
