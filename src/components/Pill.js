import { StyleSheet, View } from 'react-native';
import { useTheme } from 'context/ThemeContext';
import { RADIUS, SPACING } from 'theme/tokens';
import { Text } from './Text';

/** @param {{ label: string, tone?: 'primary' | 'success' | 'notice' | 'danger' }} props */
export function Pill({ label, tone = 'primary' }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="secondaryStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
});
