import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { Fragment, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from 'context/ThemeContext';
import { SPACING } from 'theme/tokens';
import { DoubleTapGuard } from './DoubleTapGuard';
import { KeyboardAvoider } from './KeyboardAvoider';
import { ScrollBody } from './ScrollBody';

/**
 * The frame of every screen: safe areas, keyboard avoidance, a fixed `header`, scrolling content
 * and a pinned `footer`. Pass `isScrollable={false}` when the child is a list that scrolls itself.
 * A new `contentKey` remounts the content at the top.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  contentKey,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset itself.
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <KeyboardAvoider style={styles.screen}>
      <View
        style={[
          styles.safeArea,
          { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom },
        ]}
      >
        {header}
        <Fragment key={contentKey}>
          <ScrollBody
            footer={footer}
            isScrollable={isScrollable}
            contentStyle={[
              !header && styles.withoutHeader,
              isAboveTabBar && styles.aboveTabBar,
              contentStyle,
            ]}
          >
            {children}
          </ScrollBody>
          {!isAboveTabBar && <DoubleTapGuard />}
        </Fragment>
      </View>
    </KeyboardAvoider>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  safeArea: { flex: 1 },
  withoutHeader: { paddingTop: SPACING.lg },
  aboveTabBar: { paddingBottom: SPACING.xxl },
}));
