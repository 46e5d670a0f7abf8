import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';

/** Draws every icon. Icons only repeat the words beside them, so screen readers skip them. */
export default function Glyph({ name, color, size }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      selectable={false}
      name={name}
      color={color}
      size={size}
      style={{ lineHeight: size }}
    />
  );
}
