import { group } from 'd3-array';
import { v4 as uuid } from 'uuid';
import { clock } from '@/device/clock';
import { photoStore } from '@/device/photoStore';
import { checklistWith, itemsOf, tallyOf } from '@/models/inspection/checklist';
import { detailsSchema, noteSchema } from '@/models/inspection/inputs';
// An inspection is the owner's even while the demo is shown.
import { ownerDatabase as db } from '@/repositories/database';
import { inspectionItemRepository } from '@/repositories/inspectionItemRepository';
import { inspectionReportRepository } from '@/repositories/inspectionReportRepository';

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
    throw new Error('This inspection has been deleted.');
  }
  return report;
}

// One change at a time, so that quick taps and keystrokes land in their order.
const changeInspection = (reportId, change) =>
  db.exclusive(async () => change(await requireInspection(reportId)));

// Runs after the commit: a file that will not go must not make a saved change look failed.
const discardPhotosOf = items =>
  Promise.allSettled(
    items
      .filter(({ photoName }) => photoName)
      .map(({ photoName }) => photoStore.remove(photoName)),
  );

/** Resolves to the new report's id. */
export async function startInspection(details) {
  const report = {
    ...(await detailsSchema.validate(details)),
    id: uuid(),
    createdAtMs: clock.now(),
  };
  await db.write([inspectionReportRepository.save(report)]);
  return report.id;
}

export const editInspection = (reportId, details) =>
  changeInspection(reportId, async report => {
    const { carName, vinEnd } = await detailsSchema.validate(details);
    await db.write([
      inspectionReportRepository.save({ ...report, carName, vinEnd }),
    ]);
  });

export const deleteInspection = reportId =>
  changeInspection(reportId, async report => {
    await db.write([
      inspectionItemRepository.removeForReport(reportId),
      inspectionReportRepository.remove(reportId),
    ]);
    await discardPhotosOf(itemsOf(report));
  });

/** Changes any of an item's `status`, `note` and `photoName`. A photo that it replaces is deleted. */
export const markItem = ({ reportId, itemNo }, changes) =>
  changeInspection(reportId, async report => {
    const before = itemsOf(report).find(item => item.itemNo === itemNo);
    const after = { ...before, ...changes, reportId };
    await db.write([inspectionItemRepository.save(after)]);
    if (after.photoName !== before.photoName) {
      await discardPhotosOf([before]);
    }
  });

export const saveNote = async (itemKey, typed) =>
  markItem(itemKey, { note: noteSchema.validateSync(typed) });

/** Passes the items of a section that have no status yet. */
export const passUnchecked = (reportId, sectionId) =>
  changeInspection(reportId, report =>
    db.write(
      inspectionItemRepository.saveAll(
        itemsOf(report)
          .filter(item => item.sectionId === sectionId && item.status === null)
          .map(item => ({ ...item, reportId, status: 'pass' })),
      ),
    ),
  );
