import { useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { ScreenOffsetContext } from 'components/KeyboardAvoider';
import { Notice } from 'components/Notice';
import { createStyles } from 'context/ThemeContext';
import { corruptDataAcknowledged, selectStorageProblem } from 'store/persistence/slice';
import { completeStorageOperations } from 'store/persistence/thunks';
import { SPACING } from 'theme/tokens';

const BANNERS = {
  writeFailure: {
    message:
      'Your latest changes aren’t saved on this phone. Free up some space and keep Midstride open.',
    actionLabel: 'Retry',
    createAction: completeStorageOperations,
  },
  readFailure: {
    message: 'Some older records couldn’t be opened. They haven’t been changed.',
    actionLabel: 'Retry',
    createAction: completeStorageOperations,
  },
  corruptData: {
    message:
      'Some records on this phone were damaged. We’ve kept a copy, and anything saved to your account will come back.',
    actionLabel: 'OK',
    createAction: corruptDataAcknowledged,
  },
};

/** Shows a storage problem above `children`, on whichever screen is open. */
export function StorageBannerLayout({ children }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const banner = BANNERS[useSelector(selectStorageProblem)];
  const [bannerHeight, setBannerHeight] = useState(0);

  return (
    <View style={styles.layout}>
      {banner && (
        <View
          style={[styles.banner, { marginTop: insets.top }]}
          onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
        >
          <Notice
            tone="danger"
            message={banner.message}
            actionLabel={banner.actionLabel}
            onAction={() => dispatch(banner.createAction())}
          />
        </View>
      )}
      <SafeAreaInsetsContext.Provider value={banner ? { ...insets, top: 0 } : insets}>
        <ScreenOffsetContext value={banner ? insets.top + bannerHeight : 0}>
          {children}
        </ScreenOffsetContext>
      </SafeAreaInsetsContext.Provider>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  layout: { flex: 1, backgroundColor: colors.background },
  banner: { padding: SPACING.sm },
}));
