import { statementOn } from './repository';

// "EVTD" in the file's header.
const APPLICATION_ID = 0x45565444;

/** Tells a file that the owner has used from one that SQLite made anew in its place. */
export const fileStamp = {
  isOn: async db =>
    (await db.first('PRAGMA application_id')).application_id === APPLICATION_ID,
  put: () => statementOn(null, `PRAGMA application_id = ${APPLICATION_ID}`),
};
