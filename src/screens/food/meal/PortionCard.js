import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { CardHeader } from 'components/CardHeader';
import { Text } from 'components/Text';
import { createStyles } from 'context/ThemeContext';
import { SPACING } from 'theme/tokens';
import { formatList, formatNumber } from 'utils/format';
import { useMealActions } from '../useMealActions';

function IngredientRow({ ingredient: { name, state, measure, grams, kcal } }) {
  const styles = useStyles();

  return (
    <View accessible style={styles.row}>
      <View style={styles.name}>
        <Text>{name}</Text>
        {measure !== null && (
          <Text variant="secondary" color="textSecondary">
            {state === null ? measure : `${measure}, ${state}`}
          </Text>
        )}
      </View>
      <Text variant="bodyStrong">
        {grams === null ? `${formatNumber(kcal)} kcal` : `${formatNumber(grams, 1)} g`}
      </Text>
    </View>
  );
}

export function PortionCard({ date, mealSlot: { slot, meal, log }, isFuture }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { deleteLog } = useMealActions();
  const ingredients = log ? meal.loggedItems : meal.ingredients;
  const action = log
    ? { label: 'I didn’t eat this', onPress: () => deleteLog(log) }
    : {
        label: 'I ate part of it',
        onPress: () => navigation.navigate('PartPortion', { date, slot }),
      };

  return (
    <Card style={!isFuture && styles.withAction}>
      <View>
        <CardHeader title={log ? 'What you ate' : 'Your portion'}>
          {!isFuture && <Button variant="text" style={styles.action} {...action} />}
        </CardHeader>
        {ingredients.map((ingredient, index) => (
          <IngredientRow key={index} ingredient={ingredient} />
        ))}
      </View>
      {meal.seasonings.length > 0 && (
        <Text variant="secondary" color="textSecondary">
          {`To taste: ${formatList(meal.seasonings)}.`}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  withAction: { paddingTop: SPACING.sm },
  action: { paddingHorizontal: 0 },
}));
