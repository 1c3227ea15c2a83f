import { View } from 'react-native';
import { Card } from 'components/Card';
import { CardHeader } from 'components/CardHeader';
import { Text } from 'components/Text';
import { listEquipment } from 'domain/sessions';

export function EquipmentCard({ session }) {
  const equipment = listEquipment(session);

  return (
    <Card>
      <CardHeader title="You’ll need" />
      {equipment.length === 0 && <Text color="textSecondary">Only a little room to move.</Text>}
      {equipment.map(({ id, name, substitute }) => (
        <View key={id} accessible>
          <Text>{name}</Text>
          <Text variant="secondary" color="textSecondary">
            {substitute}
          </Text>
        </View>
      ))}
    </Card>
  );
}
