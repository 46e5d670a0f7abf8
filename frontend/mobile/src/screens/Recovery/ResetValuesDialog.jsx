import { Text } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Sheet from '@/components/common/Sheet';
import { useDamagedValues } from '@/hooks/storage';

const WHAT_TO_DO = {
  settings: 'Check your units, currency and other choices in Settings.',
  entitlement: 'If you bought a plan, tap Restore purchases in Settings.',
  account: 'Sign in to your car account again to get new readings.',
};

export default function ResetValuesDialog() {
  const { names, acknowledge } = useDamagedValues();
  const advice = names.flatMap(name => WHAT_TO_DO[name] ?? []);

  return (
    <Sheet
      visible={names.length > 0}
      title="A setting was reset"
      onDismiss={acknowledge}
      actions={<ActionButton onPress={acknowledge}>OK</ActionButton>}
    >
      <Text variant="bodyMedium">
        {[
          'It could not be read. All your records are still here.',
          ...advice,
        ].join(' ')}
      </Text>
    </Sheet>
  );
}
