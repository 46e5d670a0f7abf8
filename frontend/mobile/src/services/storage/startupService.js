import { eraseLeftoverTokens } from '@/services/account/accountService';
import { resumeRestore } from '@/services/backup/restoreSettleService';
import { freshenDemo } from '@/services/demo/demoService';
import { clearStaging } from '@/services/import/stagingService';
import { balanceOldHistory } from '@/services/ledger/rederiveService';
import { logError, UserFacingError } from '@/utils/errors';
import { checkForLostDatabase } from './recoveryService';

/** Comes before every screen, so that none shows half of a restore or an old demo. */
export async function prepareStorage() {
  await eraseLeftoverTokens();
  if (await checkForLostDatabase()) {
    throw new UserFacingError('Your records are missing.', { kind: 'lost' });
  }
  await resumeRestore();
  await balanceOldHistory().catch(logError);
  await freshenDemo();
  await clearStaging();
}
