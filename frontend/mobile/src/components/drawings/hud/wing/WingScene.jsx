import { Glyphs } from '@shopify/react-native-skia';
import { SpritePair } from '../Sprite';

export default function WingScene({ art, live }) {
  return (
    <>
      {art.feathers.map((feather, index) => (
        <SpritePair
          key={index}
          of={feather}
          opacity={live(`light${index}`)}
          transform={live(`place${index}`)}
        />
      ))}
      <Glyphs
        font={art.font}
        glyphs={live('numerals')}
        color={live('numeralInk')}
      />
    </>
  );
}
