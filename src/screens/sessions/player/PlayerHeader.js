import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from 'components/IconButton';
import { ScreenHeader } from 'components/ScreenHeader';
import { SegmentedProgress } from 'components/SegmentedProgress';
import { Text } from 'components/Text';
import { SESSION_TYPES } from 'content/sessionTypes';
import { getCurrentStep, getSessionRemainingMinutes, listBlockProgress } from 'domain/playback';
import { useLayout } from 'hooks/useLayout';
import { selectNow } from 'store/app/slice';
import { selectSettings, settingsChanged } from 'store/settings/slice';
import { SPACING } from 'theme/tokens';
import { usePlaybackValue } from './usePlaybackValue';

function MuteButton() {
  const dispatch = useDispatch();
  const { isSpeechMuted } = useSelector(selectSettings);

  return (
    <IconButton
      role="switch"
      aria-checked={!isSpeechMuted}
      label="Spoken cues"
      icon={isSpeechMuted ? 'volume-mute-outline' : 'volume-high-outline'}
      onPress={() => dispatch(settingsChanged({ isSpeechMuted: !isSpeechMuted }))}
    />
  );
}

export function PlayerHeader({ playback }) {
  const { isLargeText } = useLayout();
  const now = useSelector(selectNow);
  const remainingMinutes = usePlaybackValue(playback, getSessionRemainingMinutes);
  const { sessionType, blocks } = playback.session;
  const positionText = `${getCurrentStep(playback).blockIndex + 1} of ${blocks.length}`;

  return (
    <>
      <ScreenHeader dismissType="close" action={<MuteButton />}>
        {!isLargeText && (
          <Text variant="bodyStrong" isCentered>
            {SESSION_TYPES[sessionType].name}
          </Text>
        )}
        <Text variant="secondary" color="textSecondary" isCentered>
          {`${positionText}${isLargeText ? '\n' : ' · '}${remainingMinutes} min left`}
        </Text>
      </ScreenHeader>
      <View style={styles.progress}>
        <SegmentedProgress fractions={listBlockProgress(playback, now)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.page },
});
