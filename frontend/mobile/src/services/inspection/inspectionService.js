import { group } from 'd3-array';
import { v4 as uuid } from 'uuid';
import { clock } from '@/device/clock';
import { photoStore } from '@/device/photoStore';
import {
  checklistWith,
  isUntouched,
  itemsOf,
  tallyOf,
} from '@/models/inspection/checklist';
import { detailsSchema, noteSchema } from '@/models/inspection/inputs';
// An inspection is the owner's even while the demo is shown.
import { ownerDatabase as db } from '@/repositories/core/database';
import { inspectionItemRepository } from '@/repositories/inspection/inspectionItemRepository';
import { inspectionReportRepository } from '@/repositories/inspection/inspectionReportRepository';
import { UserFacingError } from '@/utils/errors';

/** Every report with its tally, newest first. */
export async function listInspections() {
  const [reports, marks] = await Promise.all([
    inspectionReportRepository.all(db),
    inspectionItemRepository.allStatuses(db),
  ]);
  const marksOf = group(marks, ({ reportId }) => reportId);
  return reports.map(report => ({
    ...report,
    tally: tallyOf(marksOf.get(report.id) ?? []),
  }));
}

/** A report with its filled-in checklist, or null if there is none. */
export async function loadInspection(reportId) {
  const [report, marks] = await Promise.all([
    inspectionReportRepository.byId(db, reportId),
    inspectionItemRepository.forReport(db, reportId),
  ]);
  return report && { ...report, ...checklistWith(marks) };
}

export async function requireInspection(reportId) {
  const report = await loadInspection(reportId);
  if (!report) {
    throw new UserFacingError('This inspection has been deleted.');
  }
  return report;
}

const discardPhotosOf = items =>
  Promise.all(
    items
      .filter(({ photoName }) => photoName)
      .map(({ photoName }) => photoStore.remove(photoName)),
  );

const storedItem = (reportId, { itemNo, status, note, photoName }) => ({
  reportId,
  itemNo,
  status,
  note,
  photoName,
});

/** Resolves to the new report's id. */
export async function startInspection(details) {
  const { carName, vinEnd } = await detailsSchema.validate(details);
  const report = { id: uuid(), carName, vinEnd, createdAtMs: clock.now() };
  await db.commit(() => [inspectionReportRepository.save(report)]);
  return report.id;
}

export const editInspection = (id, details) =>
  db.commit(async () => {
    const { createdAtMs } = await requireInspection(id);
    const { carName, vinEnd } = await detailsSchema.validate(details);
    return [
      inspectionReportRepository.save({ id, carName, vinEnd, createdAtMs }),
    ];
  });

export const deleteInspection = reportId =>
  db.commit(async (_, afterCommit) => {
    const report = await requireInspection(reportId);
    afterCommit(() => discardPhotosOf(itemsOf(report)));
    return [
      inspectionItemRepository.removeForReport(reportId),
      inspectionReportRepository.remove(reportId),
    ];
  });

const changeItem = ({ reportId, itemNo }, takeChanges) =>
  db.commit(async (_, afterCommit) => {
    const changes = takeChanges();
    const report = await requireInspection(reportId);
    const before = itemsOf(report).find(item => item.itemNo === itemNo);
    const after = { ...storedItem(reportId, before), ...changes };
    if (after.photoName !== before.photoName) {
      afterCommit(() => discardPhotosOf([before]));
    }
    return [inspectionItemRepository.save(after)];
  });

/** Changes any of an item's `status`, `note` and `photoName`. A photo that it replaces is deleted. */
export const markItem = (itemKey, changes) =>
  changeItem(itemKey, () => changes);

const waitingNotes = new Map();

/** A save that still waits its turn takes the newer text, so fast typing never holds up a mark. */
export async function saveNote(itemKey, typed) {
  const key = `${itemKey.reportId}/${itemKey.itemNo}`;
  const waiting = waitingNotes.get(key) ?? {};
  waiting.note = noteSchema.validateSync(typed);
  waitingNotes.set(key, waiting);
  waiting.saved ??= changeItem(itemKey, () => {
    waitingNotes.delete(key);
    return { note: waiting.note };
  });
  return waiting.saved;
}

export const passUnchecked = (reportId, sectionId) =>
  db.commit(async () =>
    inspectionItemRepository.saveAll(
      itemsOf(await requireInspection(reportId))
        .filter(item => item.sectionId === sectionId && isUntouched(item))
        .map(item => storedItem(reportId, { ...item, status: 'pass' })),
    ),
  );
