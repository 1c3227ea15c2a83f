import { selectionAsync } from 'expo-haptics';
import { Pressable, StyleSheet } from 'react-native';
import { SIZE } from 'theme/tokens';

/** The base of every control: a 48-point target with press feedback and a light haptic. */
export function Touchable({ role = 'button', onPress, disabled, style, ...props }) {
  function handlePress() {
    selectionAsync();
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
