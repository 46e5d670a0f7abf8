import Meters from '../Meters';
import SpeedNumerals from '../SpeedNumerals';
import { SpritePair } from '../Sprite';
import WarningBadge from '../WarningBadge';
import { spreadAt } from './pose';

export default function WingScene({ art, live, shares, warning }) {
  const { feathers } = art;
  // The feather that is lighting up as the car reaches the warning speed.
  const marked =
    warning && Math.ceil(spreadAt(warning.sweep) * feathers.length) - 1;
  return (
    <>
      {feathers.map(({ plain, gold }, index) => (
        <SpritePair
          key={index}
          of={index === marked ? gold : plain}
          opacity={index === marked ? 1 : live(`light${index}`)}
          transform={live(`place${index}`)}
        />
      ))}
      <Meters of={art.meters} shares={shares} />
      {warning && (
        <WarningBadge
          of={art.badge}
          speed={warning.speed}
          at={art.badgeCentre}
        />
      )}
      <SpeedNumerals font={art.font} live={live} />
    </>
  );
}
