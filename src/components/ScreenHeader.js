import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from 'theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

const DISMISS_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

/**
 * The bar above a pushed screen: a back or close button, `title` or `children` in the centre, and
 * an optional `action`. `onDismiss` defaults to going back.
 */
export function ScreenHeader({ title, dismissType = 'back', onDismiss, action, children }) {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton {...DISMISS_BUTTONS[dismissType]} onPress={onDismiss ?? navigation.goBack} />
      <View style={styles.center}>
        {title && (
          <Text role="heading" variant="cardTitle" isCentered>
            {title}
          </Text>
        )}
        {children}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.sm,
  },
  center: { flexGrow: 1, flexShrink: 1 },
  action: { minWidth: SIZE.touchTarget, alignItems: 'flex-end' },
});
