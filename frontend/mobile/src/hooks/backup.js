import { useEffect, useState } from 'react';
import { BACKED_UP_TABLES } from '@/models/storage/tables';
import { backUp, loadHoldings } from '@/services/backup/backupService';
import { exportCsv } from '@/services/backup/csvExportService';
import { restoreBackup } from '@/services/backup/restoreService';
import { defineQuery } from '@/store/records';
import useLongAction from './common/useLongAction';

/** How many cars, snapshots, trips and so on the owner has, also while the demo shows. */
export const useHoldings = defineQuery(
  'holdings',
  loadHoldings,
  BACKED_UP_TABLES.map(({ name }) => name),
);

export const useCsvExport = () => useLongAction(exportCsv);

export const useBackup = () => useLongAction(backUp);

/** A promise that resolves when the calling component has gone. */
function useDeparture() {
  const [departure, setDeparture] = useState(null);
  useEffect(() => {
    let depart;
    setDeparture(new Promise(resolve => (depart = resolve)));
    return () => depart();
  }, []);
  return departure;
}

/** `question` is `{createdAtMs, holdings, answer}` while a checked backup waits for the owner. Leaving answers no. */
export function useRestore({ onCsv } = {}) {
  const { run, ...action } = useLongAction(restoreBackup);
  const departure = useDeparture();
  const [question, setQuestion] = useState(null);
  const [restored, setRestored] = useState(false);

  const ask = backup =>
    Promise.race([
      departure,
      new Promise(answer => setQuestion({ ...backup, answer })),
    ]).finally(() => setQuestion(null));

  async function start() {
    setRestored(false);
    setRestored((await run(ask, onCsv)).value === true);
  }

  return { ...action, question, restored, start };
}
