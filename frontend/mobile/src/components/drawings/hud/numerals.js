import { setCentred } from './lettering';

/** The part of a pose that shows the speed: dashes when unknown, red when too fast, hollow when estimated. */
export function poseNumerals(gauge, { metrics, centre, inks }) {
  'worklet';
  const { speed, tooFast, isEstimate } = gauge;
  const known = speed !== null;
  const numerals = setCentred(metrics, known ? String(speed) : '– –', centre);
  const speedInk = tooFast ? inks.alarm : inks.numeral;
  const ink = known ? speedInk : inks.unknown;
  return {
    numerals,
    numeralInk: isEstimate ? inks.hollow : ink,
    outline: isEstimate ? numerals : [],
    outlineInk: ink,
  };
}
