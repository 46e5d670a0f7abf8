const NO_SPEED = {
  searching: 'Searching for GPS',
  locationOff: 'Location is off',
  lost: 'No GPS',
  weak: 'Weak GPS',
  good: 'Speed unknown',
};

/** The line under the numerals: the unit, or whatever matters more. `tone` is null, 'caution' or 'alarm'. */
export function captionFor({ status, speed, tooFast }, choices, isDemo) {
  const { label } = choices.unit;
  if (speed === null) {
    return { text: isDemo ? 'Demo drive' : NO_SPEED[status], tone: 'caution' };
  }
  if (tooFast && choices.warns) {
    const over = `Over ${choices.warnAbove} ${label}`;
    return { text: isDemo ? `${over} · Demo` : over, tone: 'alarm' };
  }
  if (isDemo || status === 'weak') {
    const doubt = isDemo ? 'Demo drive' : NO_SPEED.weak;
    return { text: `${label} · ${doubt}`, tone: 'caution' };
  }
  return { text: label, tone: null };
}
