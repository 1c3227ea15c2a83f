import { View } from 'react-native';
import { createStyles } from 'context/ThemeContext';
import { RADIUS, SHADOW, SPACING } from 'theme/tokens';
import { Touchable } from './Touchable';

/** A surface with padding and a gap between children. With `onPress`, the whole card is a button. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
}));
