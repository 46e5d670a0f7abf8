import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { HelperText, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import MomentPicker from '@/components/media/MomentPicker';
import { space } from '@/config/theme';

/** A react-hook-form field for a date in ms, outlined like a `TextField`. */
export default function DateField({
  control,
  name,
  label,
  withTime,
  onPicked,
}) {
  const { colors, roundness } = useTheme();
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });

  return (
    <View>
      <View
        style={[
          styles.outline,
          {
            borderRadius: roundness,
            borderColor: error ? colors.error : colors.outline,
          },
        ]}
      >
        <Caption
          aria-hidden
          style={[styles.label, { backgroundColor: colors.background }]}
        >
          {label}
        </Caption>
        <MomentPicker
          label={label}
          valueMs={field.value}
          withTime={withTime}
          disabled={field.disabled}
          onChange={ms => {
            field.onChange(ms);
            onPicked?.(ms);
          }}
        />
      </View>
      {error ? (
        <HelperText type="error" role="alert">
          {error.message}
        </HelperText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    minHeight: 50,
    alignItems: 'flex-start',
    justifyContent: 'center',
    marginTop: 6,
    paddingHorizontal: space.page,
    borderWidth: 1,
  },
  label: {
    position: 'absolute',
    bottom: '100%',
    left: 11,
    marginBottom: -8,
    paddingHorizontal: 4,
  },
});
