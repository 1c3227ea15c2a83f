import { Children } from 'react';
import { View } from 'react-native';
import { createStyles } from 'context/ThemeContext';
import { Card } from './Card';

/** A card of rows with a divider between each two. */
export function ListGroup({ children }) {
  const styles = useStyles();

  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  group: { gap: 0, paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
