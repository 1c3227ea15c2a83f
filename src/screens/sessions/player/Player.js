import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Screen } from 'components/Screen';
import { ScrollBody } from 'components/ScrollBody';
import { pausePlayback, suspendPlayback } from 'domain/playback';
import { updatePlayback } from 'store/sessions/thunks';
import { SPACING } from 'theme/tokens';
import { LeaveDialog } from './LeaveDialog';
import { PlayerControls } from './PlayerControls';
import { PlayerFigure } from './PlayerFigure';
import { PlayerHeader } from './PlayerHeader';
import { StepDetails } from './StepDetails';
import { UpNextCard } from './UpNextCard';
import { usePlayerLayout } from './usePlayerLayout';

/** Shows an unfinished `playback`. The listeners of store/sessions advance it and speak its cues. */
export function Player({ playbackId, playback }) {
  const dispatch = useDispatch();
  const { isLargeText } = usePlayerLayout();
  const applyTransition = useCallback(
    (transition) => dispatch(updatePlayback(playbackId, transition)),
    [dispatch, playbackId],
  );

  useFocusEffect(useCallback(() => () => applyTransition(suspendPlayback), [applyTransition]));
  // A new stack or the crash screen can unmount the Player without the leave dialog.
  useEffect(() => () => applyTransition(pausePlayback), [applyTransition]);

  const upNextCard = <UpNextCard playbackId={playbackId} playback={playback} />;

  return (
    <Screen
      isScrollable={false}
      header={<PlayerHeader playback={playback} />}
      footer={
        <>
          <PlayerControls playback={playback} onTransition={applyTransition} />
          {!isLargeText && upNextCard}
        </>
      }
    >
      <ScrollBody contentStyle={styles.content}>
        <PlayerFigure playback={playback} />
        <StepDetails playback={playback} onTransition={applyTransition} />
        {isLargeText && upNextCard}
      </ScrollBody>
      <LeaveDialog onTransition={applyTransition} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: 0 },
});
