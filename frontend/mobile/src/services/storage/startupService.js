import { ownerDatabase } from '@/repositories/core/database';
import { resumeRestore } from '@/services/backup/restoreSettleService';
import { freshenDemo } from '@/services/demo/demoService';

/** Comes before every screen, so that none shows half of a restore or an old demo. */
export async function prepareStorage() {
  await ownerDatabase.connect();
  await resumeRestore();
  await freshenDemo();
}
