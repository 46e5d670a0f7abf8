import { resetPhoneState } from './phoneState';

globalThis.__DEV__ = true;

beforeEach(async () => {
  resetPhoneState();
  const {
    demoDatabase,
    ownerDatabase,
  } = require('@/repositories/core/database');
  await Promise.all([ownerDatabase.erase(), demoDatabase.erase()]);
});
