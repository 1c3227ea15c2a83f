import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from 'context/ThemeContext';
import { RADIUS, SPACING } from 'theme/tokens';
import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Text } from './Text';

/** A modal question, visible while mounted. `children` are its actions, above the dismiss button. */
export function Dialog({ title, message, dismissLabel, onDismiss, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isMotionReduced } = useTheme();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <View style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <ScrollView
          contentContainerStyle={styles.scrollContent}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          <View style={styles.dialog} onAccessibilityEscape={onDismiss}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textSecondary" style={styles.message}>
              {message}
            </Text>
            {children}
            <Button variant="text" label={dismissLabel} onPress={onDismiss} />
          </View>
        </ScrollView>
        <DoubleTapGuard />
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: SPACING.page },
  dialog: {
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: SPACING.sm },
}));
