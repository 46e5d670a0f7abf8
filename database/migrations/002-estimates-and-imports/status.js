export default ['ALTER TABLE snapshot ADD COLUMN shownRangeKm REAL'];
