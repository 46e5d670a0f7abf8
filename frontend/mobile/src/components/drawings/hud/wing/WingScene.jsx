import Meters from '../Meters';
import Sprite, { Pair } from '../Sprite';
import WarningBadge from '../WarningBadge';
import { spreadAt } from './pose';

export function WingBackdrop({ art, shares, warning }) {
  return (
    <>
      <Meters of={art.meters} shares={shares} />
      {warning && (
        <WarningBadge
          of={art.badge}
          speed={warning.speed}
          at={art.badgeCentre}
        />
      )}
    </>
  );
}

export default function WingScene({ art, live, warning }) {
  const { feathers } = art;
  // The feather that is lighting up as the car reaches the warning speed.
  const marked =
    warning && Math.ceil(spreadAt(warning.sweep) * feathers.length) - 1;
  return feathers.map(({ plain, gold }, index) => (
    <Pair key={index} opacity={index === marked ? 1 : live(`light${index}`)}>
      <Sprite
        of={index === marked ? gold : plain}
        transform={live(`place${index}`)}
      />
    </Pair>
  ));
}
