export const planTireAlerts = async () => ({ statements: [], announce() {} });
