import { StyleSheet, View } from 'react-native';
import { SPACING } from 'theme/tokens';
import { Text } from './Text';

/** The large title that opens a screen's content, with optional `actions` beside it. */
export function ScreenTitle({ overline, title, subtitle, actions, isCentered }) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        {overline && (
          <Text variant="secondary" color="textSecondary" isCentered={isCentered}>
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" isCentered={isCentered}>
          {title}
        </Text>
        {subtitle && (
          <Text color="textSecondary" isCentered={isCentered} style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  subtitle: { marginTop: SPACING.xs },
});
