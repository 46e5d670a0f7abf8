import { ownerDatabase as db } from '@/repositories/core/database';
import { ownerData, restoreFrom, takeBackup } from '@test/backups';
import {
  alterFile,
  cutInHalf,
  filesSetAside,
  givenDatabasesOnDisk,
  zeroPage,
} from '@test/databaseFiles';
import { givenHistory } from '@test/ownerHistory';

let zip, backedUp;

beforeEach(async () => {
  await givenDatabasesOnDisk();
  await givenHistory();
  [zip, backedUp] = [await takeBackup(), await ownerData()];
});

test('a backup restores whichever page of the database was zeroed, and the damaged file is kept', async () => {
  const pageCount = async () =>
    (await db.first('PRAGMA page_count')).page_count;
  for (let page = 0; page < (await pageCount()); page++) {
    const damaged = await alterFile(db, zeroPage(page));

    expect(await restoreFrom(zip)).toBe(true);
    expect(await ownerData()).toEqual(backedUp);
    expect(filesSetAside().at(-1).equals(damaged)).toBe(true);
  }
  expect(filesSetAside().length).toBeGreaterThan(30);
});

test('a refused or declined backup leaves the damaged file where it is', async () => {
  const damaged = await alterFile(db, cutInHalf);
  await expect(restoreFrom('junk')).rejects.toThrow('Nothing was changed.');
  expect(await restoreFrom(zip, () => false)).toBe(false);

  expect(filesSetAside()).toEqual([]);
  expect((await alterFile(db, bytes => bytes)).equals(damaged)).toBe(true);
});
