import { Platform, StyleSheet } from 'react-native';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FailureNotice from '@/components/common/FailureNotice';
import TextField from '@/components/forms/TextField';
import TileRow from '@/components/layout/TileRow';
import useNow from '@/hooks/common/useNow';
import { usePhonePosition } from '@/hooks/ledger/charging';
import { useStoredStatus } from '@/hooks/status';
import { positionValues } from '@/models/ledger/charging/chargingForms';
import { readCoordinatePair } from '@/models/ledger/charging/coordinates';
import { knownAtMs } from '@/models/status/latestReading';
import { formatAsOf } from '@/utils/time';

// The decimal keypads have no minus sign.
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
});

function fill(form, texts) {
  const names = Object.keys(texts);
  names.forEach(name =>
    form.setValue(name, texts[name], { shouldDirty: true }),
  );
  form.clearErrors(names);
}

export const setPosition = (form, point) => fill(form, positionValues(point));

function PositionSources({ form }) {
  const phone = usePhonePosition();
  const car = useStoredStatus().currentData?.reading;
  const carPlaced = Number.isFinite(car?.lat);
  const nowMs = useNow();

  async function locatePhone() {
    const { ok, value } = await phone.run();
    if (ok) {
      setPosition(form, value);
    }
  }

  return (
    <>
      <TileRow>
        <ActionButton
          mode="outlined"
          icon="crosshairs-gps"
          busy={phone.busy}
          onPress={locatePhone}
          style={styles.source}
        >
          Use my position
        </ActionButton>
        <ActionButton
          mode="outlined"
          icon="car-outline"
          disabled={!carPlaced}
          onPress={() => setPosition(form, car)}
          style={styles.source}
        >
          Use the car’s
        </ActionButton>
      </TileRow>
      <Caption>
        {carPlaced
          ? `The car’s position is ${formatAsOf(knownAtMs(car, 'lat'), nowMs)}.`
          : 'The car has not reported its position.'}
      </Caption>
      <FailureNotice error={phone.error} />
    </>
  );
}

/** A form's `lat` and `lng`: typed, pasted as a pair, or taken from the phone or the car. */
export default function PositionFields({ form }) {
  function enter(name, text) {
    const pasted = Math.abs(text.length - form.getValues(name).length) > 1;
    fill(form, (pasted && readCoordinatePair(text)) || { [name]: text });
  }

  // A pair typed key by key is whole only once the field is left.
  function leave(name) {
    const pair = readCoordinatePair(form.getValues(name));
    if (pair) {
      fill(form, pair);
    }
  }

  const degrees = (name, label) => (
    <TextField
      control={form.control}
      name={name}
      label={label}
      keyboardType={SIGNED_KEYPAD}
      autoCorrect={false}
      onChangeText={text => enter(name, text)}
      onBlur={() => leave(name)}
      style={styles.degrees}
    />
  );
  return (
    <>
      {!form.formState.disabled && <PositionSources form={form} />}
      <TileRow>
        {degrees('lat', 'Latitude')}
        {degrees('lng', 'Longitude')}
      </TileRow>
    </>
  );
}

const styles = StyleSheet.create({
  source: { flexGrow: 1 },
  degrees: { flexBasis: 130, flexGrow: 1 },
});
