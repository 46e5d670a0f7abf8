import fs from 'node:fs';
import { Platform } from 'react-native';
import { disk } from 'react-native-blob-util';
import { pdfPrinter } from 'react-native-html-to-pdf';
import { imagePicker, JPEG_BASE64 } from 'react-native-image-picker';
import { shareSheet } from 'react-native-share';
import { photoStore } from '@/device/photoStore';
import { itemsOf } from '@/models/inspection/checklist';
import { removeVehicle } from '@/services/garage/garageService';
import { givenOwner, VIN } from '@test/fixtures';
import { sqliteDisk } from '@test/sqliteModule';
import { exportInspection } from './inspectionExportService';
import { attachPhoto } from './inspectionPhotoService';
import {
  deleteInspection,
  editInspection,
  listInspections,
  loadInspection,
  markItem,
  passUnchecked,
  saveNote,
  startInspection,
} from './inspectionService';

let reportId;
const item = itemNo => ({ reportId, itemNo });
const stored = async itemNo =>
  itemsOf(await loadInspection(reportId))[itemNo - 1];

async function exportedHtml() {
  await exportInspection(reportId);
  return pdfPrinter.jobs.at(-1).html;
}

beforeEach(async () => {
  Platform.OS = 'ios';
  reportId = await startInspection({ carName: 'Model Y', vinEnd: VIN });
});

describe('a report', () => {
  test('starts with 136 distinct unchecked items, numbered in order', async () => {
    const report = await loadInspection(reportId);
    const items = itemsOf(report);
    expect(items.map(({ itemNo }) => itemNo)).toEqual(
      Array.from({ length: 136 }, (_, index) => index + 1),
    );
    expect(new Set(items.map(({ text }) => text)).size).toBe(136);
    expect(report.tally).toMatchObject({ unchecked: 136, pass: 0 });
  });

  test('keeps every one of many quick changes, the last one winning', async () => {
    await Promise.all([
      markItem(item(5), { status: 'pass' }),
      saveNote(item(5), 'Wro'),
      markItem(item(5), { status: 'fail' }),
      saveNote(item(5), ' Wrong wheels\n'),
    ]);
    expect(await stored(5)).toMatchObject({
      status: 'fail',
      note: 'Wrong wheels',
    });
  });

  test('passes the rest of one section of one report, and no marked item', async () => {
    const otherId = await startInspection({ carName: 'Other' });
    await markItem(item(1), { status: 'fail' });
    await markItem(item(2), { status: 'na' });
    await saveNote(item(3), 'Ask again');
    await passUnchecked(reportId, 'papers');

    const reports = await listInspections();
    const tallyOf = wanted => reports.find(({ id }) => id === wanted).tally;
    expect(tallyOf(reportId)).toMatchObject({ pass: 5, fail: 1, na: 1 });
    expect(tallyOf(otherId).checked).toBe(0);
    expect(await stored(3)).toMatchObject({ note: 'Ask again', status: null });
  });

  test('saves only the newest of many keystrokes, ahead of a mark', async () => {
    const commits = jest.fn();
    sqliteDisk.beforeStatement = sql => sql === 'COMMIT' && commits();
    for (let length = 2400; length >= 2100; length--) {
      saveNote(item(1), 'x'.repeat(length));
    }
    await markItem(item(1), { status: 'fail' });

    expect(await stored(1)).toMatchObject({
      note: 'x'.repeat(2100),
      status: 'fail',
    });
    expect(commits).toHaveBeenCalledTimes(2);
  });

  test.each([
    [' 482 913 ', '482913'],
    ['7saygdee0-rf482913', '482913'],
    ['  ', null],
  ])('reads the VIN "%s" as %s', async (typed, vinEnd) => {
    await editInspection(reportId, { carName: ' Ours ', vinEnd: typed });
    expect(await loadInspection(reportId)).toMatchObject({
      carName: 'Ours',
      vinEnd,
    });
  });

  test('refuses a VIN with a character missing, and an overlong note', async () => {
    await expect(
      editInspection(reportId, { carName: 'Y', vinEnd: VIN.slice(0, -1) }),
    ).rejects.toThrow('last 6 characters');
    await saveNote(item(1), 'Kept');
    await expect(saveNote(item(1), 'x'.repeat(20_001))).rejects.toThrow(
      '20,000',
    );
    expect((await stored(1)).note).toBe('Kept');
  });

  test('outlasts its car, photos included', async () => {
    await givenOwner();
    await attachPhoto(item(9), 'library');
    await removeVehicle({ id: VIN, isDemo: false });
    expect(await photoStore.read((await stored(9)).photoName)).toBe(
      JPEG_BASE64,
    );
  });

  test('takes only its own photos with it when deleted', async () => {
    const otherId = await startInspection({ carName: 'Other' });
    await attachPhoto({ reportId: otherId, itemNo: 9 }, 'library');
    const othersPhotos = await photoStore.list();
    await attachPhoto(item(9), 'library');

    await deleteInspection(reportId);
    await expect(attachPhoto(item(9), 'library')).rejects.toThrow('deleted');

    expect(await loadInspection(reportId)).toBeNull();
    expect(await photoStore.list()).toEqual(othersPhotos);
  });
});

describe('a photo', () => {
  test('is scaled down and stored by a bare name', async () => {
    await attachPhoto(item(9), 'camera');
    expect(imagePicker.launches).toMatchObject([
      { source: 'camera', maxWidth: 1280, maxHeight: 1280 },
    ]);
    expect((await stored(9)).photoName).toMatch(/^[\w-]+\.jpg$/);
  });

  test('leaves no file behind when replaced or removed', async () => {
    await attachPhoto(item(9), 'library');
    await attachPhoto(item(9), 'library');
    expect(await photoStore.list()).toEqual([(await stored(9)).photoName]);
    await markItem(item(9), { photoName: null });
    expect(await photoStore.list()).toEqual([]);
  });

  const answer = reply => () => (imagePicker.reply = reply);
  const failInserts = sql => {
    if (sql.startsWith('INSERT')) {
      throw new Error('database or disk is full');
    }
  };

  test.each([
    ['cancelled', answer({ didCancel: true })],
    ['could not be opened', answer({ errorCode: 'camera_unavailable' })],
    ['not a JPEG or PNG', answer({ assets: [{ base64: 'R0lGODlh' }] })],
    ['storage is full', () => (disk.full = true)],
    ['storage is full', () => (sqliteDisk.beforeStatement = failInserts)],
  ])('stays when its replacement ends in "%s"', async (words, arrange) => {
    await attachPhoto(item(9), 'library');
    const { photoName } = await stored(9);
    arrange();

    expect(
      await attachPhoto(item(9), 'camera').catch(({ message }) => message),
    ).toContain(words);
    expect((await stored(9)).photoName).toBe(photoName);
    expect(await photoStore.list()).toEqual([photoName]);
  });

  test.each(['../owner.jpg', 'a/b.jpg', 'a".jpg', ''])(
    'cannot be named "%s"',
    async name => {
      await expect(photoStore.write(name, JPEG_BASE64)).rejects.toThrow(
        'not the name of a photo',
      );
    },
  );
});

describe('the PDF', () => {
  test('prints what the owner typed as text', async () => {
    await editInspection(reportId, { carName: '<script>1</script>' });
    await saveNote(item(1), '<img src=x> {{carName}}');
    const html = await exportedHtml();
    expect(html).not.toMatch(/<img|<script/);
    expect(html).toContain('&gt; {{carName}}');
  });

  test.each([
    ['ios', `data:image/jpeg;base64,${JPEG_BASE64}"`],
    ['android', 'file:///'],
  ])('holds each photo once on %s', async (system, address) => {
    Platform.OS = system;
    await markItem(item(9), { status: 'fail' });
    await attachPhoto(item(9), 'library');
    await attachPhoto(item(10), 'library');
    expect((await exportedHtml()).split(`<img src="${address}`)).toHaveLength(
      3,
    );
  });

  test('says so when a photo’s file is gone', async () => {
    await markItem(item(9), { photoName: 'gone.jpg' });
    expect(await exportedHtml()).toContain('file is missing');
  });

  test('can be exported again after the share sheet was dismissed', async () => {
    shareSheet.dismissed = true;
    expect(await exportedHtml()).toContain('No failed items');
    await markItem(item(9), { status: 'fail' });
    await exportInspection(reportId);

    const [url] = shareSheet.opened[1].urls;
    expect(url).toMatch(/Caches\/Inspection-482913-[\d-]{10}\.pdf$/);
    expect(fs.readFileSync(new URL(url), 'utf8')).toContain('1 failed item<');
  });
});
