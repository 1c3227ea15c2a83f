import { StyleSheet, View } from 'react-native';
import { Card } from 'components/Card';
import { CardHeader } from 'components/CardHeader';
import { Text } from 'components/Text';
import { SPACING } from 'theme/tokens';

export function MethodCard({ steps }) {
  return (
    <Card>
      <CardHeader title="Method" />
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text variant="bodyStrong" color="primary" isTabular>{`${index + 1}.`}</Text>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
