export default ['ALTER TABLE tire_alert ADD COLUMN limitPsi REAL'];
