import { StyleSheet, View } from 'react-native';
import { useTheme } from 'context/ThemeContext';
import { RADIUS, SIZE } from 'theme/tokens';
import { Icon } from './Icon';

/**
 * An icon on a tinted circle.
 * @param {{ tone?: 'primary' | 'success' | 'danger' | 'notice' | 'water' | 'onGradient' }} props
 */
export function IconBadge({ icon, tone = 'primary', size = SIZE.touchTarget }) {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
