const TWO_PANES_FROM = { phone: 640, tablet: 560 };

// The hinge library keeps its last state once the phone is shut; the much smaller window gives that away.
const SHUT_BELOW_SHARE = 0.7;

/** 'folded', 'tabletop', 'book' or 'unfolded'. `areaShare` is the window against the largest one seen. */
export function postureOf({ halfFold, width, areaShare, tablet }) {
  if (halfFold && areaShare >= SHUT_BELOW_SHARE) {
    return halfFold;
  }
  return width >= TWO_PANES_FROM[tablet ? 'tablet' : 'phone']
    ? 'unfolded'
    : 'folded';
}
