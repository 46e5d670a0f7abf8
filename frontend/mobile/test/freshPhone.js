import { resetPhoneState } from './phoneState';

globalThis.__DEV__ = true;

// The tests' phone is British, whatever the machine's locale.
const { DateTimeFormat } = Intl;
Intl.DateTimeFormat = function (locale = 'en-GB', options) {
  return new DateTimeFormat(locale, options);
};

beforeEach(async () => {
  resetPhoneState();
  const {
    demoDatabase,
    ownerDatabase,
  } = require('@/repositories/core/database');
  await Promise.all([ownerDatabase.erase(), demoDatabase.erase()]);
});
