import dayjs from 'dayjs';
import { useEffect, useRef } from 'react';
import { useTheme } from 'react-native-paper';
import { fonts, TOUCH_TARGET } from '@/config/theme';

const BARE_INPUT = {
  minHeight: TOUCH_TARGET,
  maxWidth: '100%',
  padding: 0,
  border: 0,
  background: 'none',
  font: `15px ${fonts.regular}`,
};

/** `onChange` gets null while the date is incomplete. */
export default function MomentPicker({
  label,
  valueMs,
  withTime,
  disabled,
  onChange,
}) {
  const { colors, dark } = useTheme();
  const input = useRef(null);
  const colorScheme = dark ? 'dark' : 'light';

  // Writing to the input while it is typed in would restart the part being typed.
  useEffect(() => {
    if (valueMs !== null && document.activeElement !== input.current) {
      input.current.value = dayjs(valueMs).format(
        withTime ? 'YYYY-MM-DDTHH:mm' : 'YYYY-MM-DD',
      );
    }
  }, [valueMs, withTime]);

  return (
    <input
      ref={input}
      type={withTime ? 'datetime-local' : 'date'}
      aria-label={label}
      readOnly={disabled}
      onChange={({ target }) =>
        onChange(
          Date.parse(withTime ? target.value : `${target.value}T00:00`) || null,
        )
      }
      style={{ ...BARE_INPUT, color: colors.onSurface, colorScheme }}
    />
  );
}
