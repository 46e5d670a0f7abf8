export const estimateCapacityKwh = () => null;
