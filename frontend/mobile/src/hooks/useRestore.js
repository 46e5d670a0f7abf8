import { useEffect, useState } from 'react';
import { restoreBackup } from '@/services/restoreService';
import useLongAction from './useLongAction';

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
export default function useRestore() {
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
    setRestored((await run(ask)).value === true);
  }

  return { ...action, question, restored, start };
}
