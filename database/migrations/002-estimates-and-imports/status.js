export default [
  'ALTER TABLE snapshot ADD COLUMN shownRangeKm REAL',
  'ALTER TABLE read_pace ADD COLUMN quietMs INTEGER',
  'ALTER TABLE read_pace ADD COLUMN reopenedEarly INTEGER',
  'ALTER TABLE read_pace ADD COLUMN carTimeMs INTEGER',
];
