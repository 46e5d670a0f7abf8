import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ActionButton from '@/components/common/ActionButton';
import FailureNotice from '@/components/common/FailureNotice';
import needsCar from '@/components/common/needsCar';
import Notice from '@/components/common/Notice';
import UpgradePrompt from '@/components/common/UpgradePrompt';
import CarPicture from '@/components/drawings/car/CarPicture';
import Page from '@/components/layout/Page';
import { useGarage, useWrapChoice } from '@/hooks/garage';
import { shownWrap, WRAPS } from '@/models/garage/wraps';
import styles from './styles';
import WrapOption from './WrapOption';

const PREVIEW_SHARE_OF_WINDOW = 0.36;

function SaveWrap({ wrap, onSaved }) {
  const { scope, allowance } = useGarage();
  const choice = useWrapChoice();

  if (scope.isDemo) {
    return <Notice message="Try any wrap. Demo cars cannot keep one." />;
  }
  if (!allowance.wraps) {
    return <UpgradePrompt message="Try any wrap. A paid plan keeps it on." />;
  }

  async function save() {
    if ((await choice.run(wrap?.id ?? null)).ok) {
      onSaved();
    }
  }
  return (
    <>
      <FailureNotice error={choice.error} />
      <ActionButton busy={choice.busy} onPress={save}>
        Save
      </ActionButton>
    </>
  );
}

function Wrap({ navigation }) {
  const { vehicle, allowance } = useGarage();
  const { height } = useWindowDimensions();
  const [wrap, setWrap] = useState(shownWrap(vehicle, allowance));

  return (
    <Page>
      <CarPicture
        name={vehicle.displayName}
        height={Math.round(height * PREVIEW_SHARE_OF_WINDOW)}
        wrap={wrap}
        style={styles.preview}
      />
      <View role="radiogroup" aria-label="Wrap" style={styles.options}>
        {[null, ...WRAPS].map(option => (
          <WrapOption
            key={option?.id ?? 'none'}
            wrap={option}
            chosen={option === wrap}
            onPress={() => setWrap(option)}
          />
        ))}
      </View>
      <SaveWrap wrap={wrap} onSaved={navigation.goBack} />
    </Page>
  );
}

export default needsCar(Wrap, 'give it a wrap');
