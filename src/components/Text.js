import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from 'context/ThemeContext';
import { getMaxFontScale, TEXT_VARIANTS } from 'theme/typography';

/** `variant` is a key of TEXT_VARIANTS and `color` is a key of the theme's colours. */
export function Text({ variant = 'body', color = 'text', isCentered, isTabular, style, ...props }) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
