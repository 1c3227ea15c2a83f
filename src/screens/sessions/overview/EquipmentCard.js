import { StyleSheet, View } from 'react-native';
import { Card } from 'components/Card';
import { CardHeader } from 'components/CardHeader';
import { Icon } from 'components/Icon';
import { Text } from 'components/Text';
import { listEquipment } from 'domain/sessions';
import { SPACING } from 'theme/tokens';

export function EquipmentCard({ session }) {
  const equipment = listEquipment(session);

  return (
    <Card>
      <CardHeader title="You’ll need" />
      {equipment.length === 0 && <Text color="textSecondary">Only a little room to move.</Text>}
      {equipment.map(({ id, name, substitute }) => (
        <View key={id} accessible style={styles.item}>
          <Icon name="checkmark-circle-outline" color="primary" />
          <View style={styles.text}>
            <Text>{name}</Text>
            <Text variant="secondary" color="textSecondary">
              {substitute}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
