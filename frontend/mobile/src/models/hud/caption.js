const DOUBTS = {
  searching: 'Searching for GPS',
  lost: 'No GPS',
  weak: 'Weak GPS',
};

function remarkOn(
  { status, speed, isEstimate, tooFast },
  { unit, warns, warnAbove },
  isDemo,
) {
  if (isEstimate) {
    return { remark: `${DOUBTS.lost} · estimated`, tone: 'caution' };
  }
  if (tooFast && warns) {
    const over = `Over ${warnAbove} ${unit.label}`;
    return { remark: isDemo ? `${over} · Demo` : over, tone: 'alarm' };
  }
  if (isDemo || speed === null || status === 'weak') {
    return { remark: isDemo ? 'Demo drive' : DOUBTS[status], tone: 'caution' };
  }
  return { remark: null, tone: null };
}

/** The line under the numerals: the unit and any `remark`, whose `tone` is 'caution' or 'alarm'. */
export function captionFor(gauge, choices, isDemo) {
  const { remark, tone } = remarkOn(gauge, choices, isDemo);
  const needsUnit =
    gauge.speed !== null && !gauge.isEstimate && tone !== 'alarm';
  const text = [needsUnit && choices.unit.label, remark]
    .filter(Boolean)
    .join(' · ');
  return { text, remark, tone };
}
