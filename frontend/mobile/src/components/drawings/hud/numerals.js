import { setCentred } from './lettering';

/** The glyphs and inks of the speed: dashes when unknown, red when too fast, hollow when estimated. */
export function poseNumerals({ speed, tooFast, isEstimate }, metrics, inks) {
  'worklet';
  const known = speed !== null;
  const numerals = setCentred(metrics, known ? String(speed) : '– –', [0, 0]);
  const speedInk = tooFast ? inks.alarm : inks.numeral;
  const ink = known ? speedInk : inks.unknown;
  return {
    numerals,
    numeralInk: isEstimate ? inks.hollow : ink,
    outline: isEstimate ? numerals : [],
    outlineInk: ink,
  };
}
