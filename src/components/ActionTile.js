import { View } from 'react-native';
import { createStyles } from 'context/ThemeContext';
import { useLayout } from 'hooks/useLayout';
import { RADIUS, SPACING } from 'theme/tokens';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An outlined button in an ActionTileRow: an `icon` or `picture` element, `title` and `caption`. */
export function ActionTile({ icon, picture, title, caption, ...props }) {
  const styles = useStyles();
  const { isLargeText } = useLayout();

  return (
    <Touchable style={[styles.tile, isLargeText ? styles.wideTile : styles.narrowTile]} {...props}>
      {picture ?? <IconBadge icon={icon} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" isCentered={!isLargeText}>
          {title}
        </Text>
        {caption && (
          <Text variant="secondary" color="textSecondary" isCentered={!isLargeText}>
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** ActionTiles of equal width, which stack when text is large. */
export function ActionTileRow({ children }) {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  return <View style={[styles.tiles, !isLargeText && styles.row]}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  tiles: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
  },
  narrowTile: { flex: 1, gap: SPACING.xs },
  wideTile: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.md },
  text: { flexShrink: 1, maxWidth: '100%' },
}));
