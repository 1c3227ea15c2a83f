import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage from 'react-native-toast-message';
import { createStyles, useTheme } from 'context/ThemeContext';
import { RADIUS, SHADOW, SIZE, SPACING } from 'theme/tokens';
import { describeError } from 'utils/errors';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 8000;
// Clears the tab bar's raised button and a pinned footer.
const BOTTOM_OFFSET = 96;
const INSTANT_ANIMATION = { type: 'timing', duration: 0 };

/** Shows a brief confirmation, with an optional action such as Undo. */
export function showToast(message, { actionLabel, onAction } = {}) {
  // On Android the keyboard would cover the toast.
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(message);
  ToastMessage.show({
    type: 'message',
    visibilityTime: actionLabel ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
    props: { message, actionLabel, onAction },
  });
}

export function showErrorToast(error) {
  showToast(describeError(error));
}

export function hideToast() {
  ToastMessage.hide();
}

function Toast({ message, actionLabel, onAction }) {
  const styles = useStyles();

  function handleAction() {
    hideToast();
    onAction();
  }

  return (
    <View role="status" style={styles.toast}>
      <Text variant="secondary" color="background" style={styles.message}>
        {message}
      </Text>
      {actionLabel && (
        <Touchable onPress={handleAction} style={styles.action}>
          <Text variant="bodyStrong" color="background">
            {actionLabel}
          </Text>
        </Touchable>
      )}
      <DoubleTapGuard />
    </View>
  );
}

const TOAST_TYPES = {
  message: ({ isVisible, props }) => isVisible && <Toast key={props.message} {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { isMotionReduced } = useTheme();

  return (
    <ToastMessage
      config={TOAST_TYPES}
      type="message"
      position="bottom"
      animationConfig={isMotionReduced ? INSTANT_ANIMATION : undefined}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.md,
    minHeight: SIZE.button,
    marginHorizontal: SPACING.page,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: SHADOW.raised,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { justifyContent: 'center' },
}));
