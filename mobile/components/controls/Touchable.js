import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a role, a label and a pressed state. */
export function Touchable({ label, role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
