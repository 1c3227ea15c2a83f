import { StyleSheet, View } from 'react-native';
import { SPACING } from 'theme/tokens';
import { Text } from './Text';

/** The title of a card or section. `children` sit at the far end, and wrap below when too wide. */
export function CardHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
