import { customsOf } from './regions';

/** What a new install starts with, given a locale such as "en-GB". */
export function defaultSettings(locale) {
  return {
    ...customsOf(locale),
    // The HUD and the statement lay these over defaults of their own.
    hud: {},
    statement: {},
    // The usual `{pricePerKwh, currency}` away from home.
    awayPrice: null,
    activeVehicleId: null,
    // The active car is the one that the owner kept when a plan lapsed.
    vehiclePinned: false,
    // The demo car being shown; null outside the demo.
    demoVehicleId: null,
    // The owner chose to use the toolkit and the HUD before connecting a car.
    withoutCar: false,
    // What Cockpit has yet to offer after the first car is connected: 'home', then 'history'.
    firstSteps: null,
    // Silent notices when a car is awake or its charge should be done.
    statusNotices: false,
  };
}
