import { StyleSheet } from 'react-native';
import TileRow from '@/components/layout/TileRow';
import NumberField from './NumberField';
import TextField from './TextField';

/** An amount or price beside the form's `currency`. */
export default function MoneyField({ control, ...amount }) {
  return (
    <TileRow>
      <NumberField control={control} style={styles.amount} {...amount} />
      <TextField
        control={control}
        name="currency"
        label="Currency"
        autoCapitalize="characters"
        autoCorrect={false}
        style={styles.currency}
      />
    </TileRow>
  );
}

const styles = StyleSheet.create({
  amount: { flexBasis: 160, flexGrow: 4 },
  currency: { flexBasis: 104, flexGrow: 1 },
});
