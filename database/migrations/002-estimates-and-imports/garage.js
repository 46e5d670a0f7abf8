export default ['ALTER TABLE vehicle ADD COLUMN unfollowedAtMs INTEGER'];
