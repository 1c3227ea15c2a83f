import { StyleSheet, View } from 'react-native';
import { CardHeader } from 'components/CardHeader';
import { ListGroup } from 'components/ListGroup';
import { SPACING } from 'theme/tokens';

/** A ListGroup under a heading. */
export function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <CardHeader title={title} />
      <ListGroup>{children}</ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
});
