export const SETTINGS = Symbol('broker settings');
