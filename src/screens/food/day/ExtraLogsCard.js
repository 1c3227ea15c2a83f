import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { CardHeader } from 'components/CardHeader';
import { ListRow } from 'components/ListRow';
import { Text } from 'components/Text';
import { selectExtraLogs } from 'store/food/mealSelectors';
import { formatTime } from 'utils/format';
import { formatPortion } from '../foodTexts';

function describeLog({ time, kcalTotal }) {
  const kcalText = formatPortion(kcalTotal);
  return time ? `${formatTime(time)} · ${kcalText}` : kcalText;
}

/** Everything logged on `date` besides its planned meals. */
export function ExtraLogsCard({ date, canAdd }) {
  const navigation = useNavigation();
  const logs = useSelector((state) => selectExtraLogs(state, date));
  if (logs.length === 0 && !canAdd) return null;

  return (
    <Card>
      <CardHeader title="Other food and drink" />
      <View>
        {logs.map((log) => (
          <ListRow
            key={log.id}
            icon={log.source === 'photo' ? 'camera-outline' : 'restaurant-outline'}
            title={log.name}
            description={describeLog(log)}
            onPress={() => navigation.navigate('MealLog', { id: log.id, date })}
          />
        ))}
        {logs.length === 0 && (
          <Text variant="secondary" color="textSecondary">
            Had something else? Add it here and it counts towards the day.
          </Text>
        )}
      </View>
      {canAdd && (
        <Button
          variant="secondary"
          icon="add"
          label="Add food"
          onPress={() => navigation.navigate('FoodSearch', { date })}
        />
      )}
    </Card>
  );
}
