import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { ExerciseFigure } from 'components/ExerciseFigure';
import { createStyles } from 'context/ThemeContext';
import { getFeaturedExerciseId } from 'domain/sessions';
import { useLayout } from 'hooks/useLayout';
import { RADIUS } from 'theme/tokens';
import { clampValue } from 'utils/numbers';

// The page margins, the card's padding and the longest line of text beside the figure.
const RESERVED_WIDTH = 264;
const MIN_SIZE = 96;
const MAX_SIZE = 140;

/** The figure of a gradient card, in a circle. It moves only while its screen is focused. */
export function SessionFigure({ session }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { width } = useLayout();

  return (
    <View style={styles.circle}>
      <ExerciseFigure
        exerciseId={getFeaturedExerciseId(session)}
        size={clampValue(width - RESERVED_WIDTH, MIN_SIZE, MAX_SIZE)}
        isPlaying={isFocused}
        hasBackdrop={false}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: { borderRadius: RADIUS.pill, backgroundColor: colors.figureBackdrop },
}));
