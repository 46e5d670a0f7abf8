/** Each kind of event has one colour, on the chart and in the list. */
export const eventColors = ({ colors }) => ({
  drive: colors.driving,
  charge: colors.charging,
  parked: colors.idle,
  unseen: colors.idle,
});
