import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'context/ThemeContext';
import { RADIUS, SIZE, SPACING } from 'theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'primaryTint', content: 'primary' },
  text: { background: 'transparent', content: 'primary' },
  danger: { background: 'dangerTint', content: 'danger' },
  onGradient: { background: 'onGradient', content: 'gradientStart' },
};

/** `variant` is a key of VARIANT_COLORS. A loading button ignores presses. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        variant !== 'text' && styles.filled,
        isLoading && styles.loading,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={content} size={20} />}
      <Text variant="bodyStrong" color={content} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  filled: { minHeight: SIZE.button },
  loading: { opacity: 1 },
});
