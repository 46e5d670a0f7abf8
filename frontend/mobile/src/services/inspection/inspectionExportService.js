import { exportPdf, printableImageUri } from '@/device/pdf';
import { photoStore } from '@/device/photoStore';
import { itemsOf } from '@/models/inspection/checklist';
import { reportDocument } from '@/models/inspection/reportDocument';
import { requireInspection } from './inspectionService';

async function printablePhotosOf(report) {
  const wanted = new Set(itemsOf(report).map(({ photoName }) => photoName));
  const uris = new Map();
  for (const name of await photoStore.list()) {
    if (wanted.has(name)) {
      uris.set(name, await printableImageUri(photoStore.pathOf(name)));
    }
  }
  return uris;
}

export async function exportInspection(reportId) {
  const report = await requireInspection(reportId);
  await exportPdf(reportDocument(report, await printablePhotosOf(report)));
}
