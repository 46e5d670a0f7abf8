import { ownerDatabase } from '@/repositories/database';
import { freshenDemo } from './demoService';
import { resumeRestore } from './restoreSettleService';

/** Comes before every screen, so that none shows half of a restore or an old demo. */
export async function prepareStorage() {
  await ownerDatabase.connect();
  await resumeRestore();
  await freshenDemo();
}
