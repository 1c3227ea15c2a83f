import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Animated, PanResponder, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from 'context/ThemeContext';
import { RADIUS, SPACING } from 'theme/tokens';
import { IconButton } from './IconButton';
import { KeyboardAvoider } from './KeyboardAvoider';
import { ScrollBody } from './ScrollBody';
import { Text } from './Text';

const CLOSE_DRAG_DISTANCE = 100;
const CLOSE_DRAG_VELOCITY = 1;

function useDragToClose(onClose) {
  const [translateY] = useState(() => new Animated.Value(0));

  const { panHandlers } = useMemo(() => {
    const resetPosition = () =>
      Animated.spring(translateY, {
        toValue: 0,
        overshootClamping: true,
        useNativeDriver: false,
      }).start();
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_, { dy, vy }) => {
        if (dy > CLOSE_DRAG_DISTANCE || vy > CLOSE_DRAG_VELOCITY) onClose();
        // A sheet with unsaved input can refuse to close.
        resetPosition();
      },
      onPanResponderTerminate: resetPosition,
    });
  }, [onClose, translateY]);

  return { translateY, panHandlers };
}

/** The root of a route that is registered as a sheet. Closing it goes back. */
export function Sheet({ title, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { goBack } = useNavigation();
  const { translateY, panHandlers } = useDragToClose(goBack);

  return (
    <KeyboardAvoider style={styles.container}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={goBack}
        style={[styles.backdrop, { minHeight: insets.top + SPACING.xl }]}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={goBack}
        style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
      >
        <View {...panHandlers} style={styles.dragArea}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={goBack} />
          </View>
        </View>
        <ScrollBody footer={footer}>{children}</ScrollBody>
      </Animated.View>
    </KeyboardAvoider>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  dragArea: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.sm,
    userSelect: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
}));
