import { readValue, writeValue } from '@/device/keyValue';
import { ownerDatabase as db } from '@/repositories/core/database';
import { fileStamp } from '@/repositories/core/fileStamp';
import { countHoldings } from '@/repositories/core/wholeTables';
import { logError } from '@/utils/errors';

// Kept outside the database, so that it outlives the file.
const KEY = 'databaseStamped';

export const onDamageFound = db.damageFound.listen;

/** Takes the present file as the owner's, empty or not. */
export async function adoptDatabase() {
  await db.commit(() => [fileStamp.put()]);
  await writeValue(KEY, true);
}

/** Whether the owner's file has vanished or been emptied since the last start. If not, it is adopted. */
export async function checkForLostDatabase() {
  if (await fileStamp.isOn(db)) {
    return false;
  }
  const lost =
    (await readValue(KEY)) === true &&
    Object.values(await countHoldings(db)).every(count => count === 0);
  if (!lost) {
    await adoptDatabase().catch(logError);
  }
  return lost;
}

/** Goes on with no records. A damaged file is set aside, never deleted. */
export async function startAfresh(trouble) {
  if (trouble === 'damaged') {
    await db.setAside();
  }
}
