import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { CardHeader } from 'components/CardHeader';
import { ExerciseFigure } from 'components/ExerciseFigure';
import { ExerciseStill } from 'components/ExerciseStill';
import { Icon } from 'components/Icon';
import { ListRow } from 'components/ListRow';
import { Notice } from 'components/Notice';
import { Pill } from 'components/Pill';
import { Sheet } from 'components/Sheet';
import { Text } from 'components/Text';
import { getExercise } from 'content/exercises';
import { getCurrentStep } from 'domain/playback';
import { describeBlock, listAlternatives } from 'domain/sessions';
import { selectProfile } from 'store/programme/selectors';
import { selectEntryPlayback, selectSession } from 'store/sessions/selectors';
import { swapSessionExercise } from 'store/sessions/thunks';
import { SPACING } from 'theme/tokens';

const FIGURE_SIZE = 200;
const POSITION_NAMES = { standing: 'Standing', chair: 'Seated', floor: 'On the floor' };

function Alternatives({ exercises, onSelect }) {
  return (
    <View>
      <CardHeader title="Swap for something similar" />
      {exercises.map(({ id, name, position }) => (
        <ListRow
          key={id}
          aria-label={`Swap for ${name}, ${POSITION_NAMES[position]}`}
          leading={<ExerciseStill exerciseId={id} size={56} />}
          title={name}
          description={POSITION_NAMES[position]}
          trailing={<Icon name="swap-horizontal" color="primary" />}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}

/** Route params: the `entry` of a session, and the `blockIndex` to explain. */
export function ExerciseSheet({ navigation, route }) {
  const dispatch = useDispatch();
  const { entry } = route.params;
  const profile = useSelector(selectProfile);
  const session = useSelector((state) => selectSession(state, entry));
  const playback = useSelector((state) => selectEntryPlayback(state, entry));
  // A sync can shorten the session while the sheet is open.
  const blockIndex = Math.min(route.params.blockIndex, session.blocks.length - 1);
  const block = session.blocks[blockIndex];
  const { id, name, setupSteps, cueText, easierOption } = getExercise(block.exerciseId);
  const isPlayed = playback !== undefined && blockIndex < getCurrentStep(playback).blockIndex;
  const alternatives = isPlayed ? [] : listAlternatives(session, blockIndex, profile);

  function swapExercise(exerciseId) {
    // A second tap, while the sheet is closing, would swap again.
    if (!navigation.isFocused()) return;
    dispatch(swapSessionExercise(entry, blockIndex, exerciseId));
    navigation.goBack();
  }

  return (
    <Sheet title={name}>
      <View style={styles.figure}>
        <ExerciseFigure exerciseId={id} size={FIGURE_SIZE} hasGlow />
        <Pill label={describeBlock(block).dose} />
      </View>
      {[...setupSteps, cueText].map((instruction, index) => (
        <View key={instruction} accessible style={styles.instruction}>
          <Text variant="bodyStrong" color="primary" isTabular style={styles.number}>
            {index + 1}
          </Text>
          <Text>{instruction}</Text>
        </View>
      ))}
      <Notice
        tone="success"
        icon="leaf-outline"
        title="To make it easier:"
        message={easierOption}
      />
      {alternatives.length > 0 && <Alternatives exercises={alternatives} onSelect={swapExercise} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', gap: SPACING.md },
  instruction: { flexDirection: 'row', gap: SPACING.md },
  number: { flexShrink: 0 },
});
