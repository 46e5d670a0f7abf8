import { HUD_INKS } from './inks';
import { setCentred } from './lettering';

/** The part of a pose that shows the speed: dashes when it is unknown, red when too fast. */
export function poseNumerals({ speed, tooFast }, metrics, centre, ink) {
  'worklet';
  if (speed === null) {
    return {
      numerals: setCentred(metrics, '– –', centre),
      numeralInk: HUD_INKS.unknown,
    };
  }
  return {
    numerals: setCentred(metrics, String(speed), centre),
    numeralInk: tooFast ? HUD_INKS.alarm : ink,
  };
}
