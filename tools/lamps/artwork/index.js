import brakes from './brakes';
import cabin from './cabin';
import driving from './driving';
import lights from './lights';
import power from './power';
import restraints from './restraints';
import traction from './traction';

/**
 * Each lamp's drawings; the app shows the first. Lamps that share a symbol differ only in colour,
 * so they list the `inks` that mean them. A colourless symbol goes to the gravest lamp that it could be.
 */
export const ARTWORK = {
  brake_fault: {
    drawings: brakes.brakeAlert,
    inks: ['red', 'red', 'red', 'grey'],
  },
  brake_booster: { drawings: brakes.brakeAlert, inks: ['amber'] },
  parking_brake: {
    drawings: brakes.parkingBrake,
    inks: ['red', 'red', 'red', 'grey'],
  },
  parking_brake_fault: {
    drawings: brakes.parkingBrakeFault,
    inks: ['amber', 'amber', 'amber', 'amber', 'red', 'grey'],
  },
  auto_high_on: { drawings: lights.automaticBeam, inks: ['blue'] },
  auto_high_standby: { drawings: lights.automaticBeam, inks: ['grey'] },
  autosteer_on: { drawings: driving.autosteer, inks: ['blue'] },
  autosteer_ready: { drawings: driving.autosteer, inks: ['grey'] },
  air_suspension_reduced: { drawings: driving.airSuspension, inks: ['amber'] },
  air_suspension_disabled: {
    drawings: driving.airSuspension,
    inks: ['red', 'red', 'red', 'grey'],
  },
  trailer_mode: {
    drawings: driving.trailer,
    inks: ['blue', 'blue', 'green', 'grey'],
  },
  trailer_connected: { drawings: driving.trailer, inks: ['amber'] },
  trailer_light_fault: { drawings: driving.trailer, inks: ['red'] },

  abs: { drawings: brakes.abs },
  brake_fluid: { drawings: brakes.brakeFluid },
  brake_temp: { drawings: brakes.brakeTemperature },
  brake_wear: { drawings: brakes.brakeWear },
  regen_limited: { drawings: traction.regeneration, inks: ['green'] },
  stability: { drawings: traction.stability },
  stability_off: { drawings: traction.stabilityOff },
  tire_pressure: { drawings: traction.tirePressure },
  vehicle_hold: { drawings: brakes.hold },

  adaptive_headlight_fault: { drawings: lights.adaptiveHeadlight },
  bulb_failure: { drawings: lights.bulbFailure },
  fog_front: { drawings: lights.frontFog },
  fog_rear: {
    drawings: lights.rearFog,
    inks: ['amber', 'amber', 'amber', 'red', 'grey'],
  },
  hazard: { drawings: lights.hazard },
  high_beam: { drawings: lights.highBeam },
  low_beam: { drawings: lights.lowBeam },
  parking_lights: { drawings: lights.parkingLights },
  turn_left: { drawings: lights.leftArrow },
  turn_right: { drawings: lights.rightArrow },

  airbag: { drawings: restraints.airbag },
  defrost_front: { drawings: cabin.frontDefrost },
  defrost_rear: { drawings: cabin.rearDefrost },
  door_open: { drawings: cabin.openDoor },
  key_missing: { drawings: cabin.missingKey },
  passenger_airbag_off: { drawings: restraints.passengerAirbagOff },
  passenger_airbag_on: { drawings: restraints.passengerAirbagOn },
  seat_belt: { drawings: restraints.seatBelt },
  washer_fluid: { drawings: cabin.washerFluid },

  cruise: { drawings: driving.cruise },
  forward_collision: { drawings: driving.forwardCollision },
  lane_departure: { drawings: driving.laneDeparture },
  power_steering: { drawings: driving.powerSteering },
  speed_limiter: { drawings: driving.speedLimiter },
  transport_mode: { drawings: driving.transport },

  battery_12v: { drawings: power.starterBattery },
  battery_low: { drawings: power.lowBattery },
  charge_cable: { drawings: power.chargeCable },
  cold_battery: { drawings: power.snowflake },
  coolant_temp: { drawings: power.coolant },
  master_warning: { drawings: power.warningTriangle },
  power_limited: { drawings: power.turtle },
};
