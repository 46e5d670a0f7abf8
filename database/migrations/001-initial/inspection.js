export default [
  // A report names its car and points at no vehicle row: it is made before
  // the car is linked, and must outlast the car's removal.
  `CREATE TABLE inspection_report (
    id TEXT PRIMARY KEY NOT NULL,
    carName TEXT NOT NULL,
    vinEnd TEXT,
    createdAtMs INTEGER NOT NULL
  )`,
  `CREATE TABLE inspection_item (
    reportId TEXT NOT NULL,
    itemNo INTEGER NOT NULL CHECK (itemNo BETWEEN 1 AND 136),
    status TEXT CHECK (status IN ('pass', 'fail', 'na')),
    note TEXT,
    photoName TEXT,
    PRIMARY KEY (reportId, itemNo)
  )`,
];
