import {
  Glyphs,
  Group,
  LinearGradient,
  Path,
} from '@shopify/react-native-skia';
import { FEATHER_LENGTH } from './build';

const ROOT = { x: 0, y: 0 };
const TIP = { x: FEATHER_LENGTH, y: 0 };
const REFLECTED = [{ scaleX: -1 }];

export default function WingScene({ art, live }) {
  return (
    <>
      {art.featherInks.map((inks, index) => {
        const feather = (
          <Path path={art.feather} transform={live(`place${index}`)} />
        );
        return (
          <Group key={index} opacity={live(`light${index}`)}>
            <LinearGradient start={ROOT} end={TIP} colors={inks} />
            {feather}
            <Group transform={REFLECTED}>{feather}</Group>
          </Group>
        );
      })}
      <Glyphs
        font={art.font}
        glyphs={live('numerals')}
        color={live('numeralInk')}
      />
    </>
  );
}
