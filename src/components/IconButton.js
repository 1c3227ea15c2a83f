import { StyleSheet } from 'react-native';
import { useTheme } from 'context/ThemeContext';
import { RADIUS, SIZE } from 'theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button. `label` is its accessible name; both colours are keys of the theme's colours. */
export function IconButton({
  icon,
  label,
  color = 'text',
  backgroundColor = 'surfaceMuted',
  style,
  ...props
}) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[backgroundColor] }, style]}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
