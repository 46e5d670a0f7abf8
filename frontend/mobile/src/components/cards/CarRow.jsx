import { Icon, useTheme } from 'react-native-paper';
import LinkRow from '@/components/common/LinkRow';
import { describeVehicle } from '@/models/garage/vin';

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

/** A car that can be chosen. `note` says why it cannot, or what choosing it needs. */
export default function CarRow({
  car,
  role = 'radio',
  checked,
  note,
  disabled,
  ...rest
}) {
  const { colors } = useTheme();
  const description = [describeVehicle(car), note].filter(Boolean).join(' · ');
  return (
    <LinkRow
      role={role}
      aria-checked={checked}
      aria-label={`${car.displayName}, ${description}`}
      icon="car-electric-outline"
      title={car.displayName}
      description={description}
      disabled={disabled}
      trailing={
        <Icon
          source={MARKS[role][Number(checked)]}
          size={24}
          color={disabled ? colors.outline : colors.primary}
        />
      }
      {...rest}
    />
  );
}
