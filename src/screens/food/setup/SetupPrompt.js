import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from 'components/Button';
import { GradientCard } from 'components/GradientCard';
import { MealPlate } from 'components/plate/MealPlate';
import { Text } from 'components/Text';
import { RECIPES_BY_SLOT } from 'content/meals';
import { applySubstitutions } from 'domain/meals/substitution';
import { SPACING } from 'theme/tokens';

const PLATE_SIZE_BY_SLOT = { first: 68, dinner: 96, snack: 68 };

export function SetupPrompt() {
  const navigation = useNavigation();

  return (
    <GradientCard>
      <View style={styles.plates}>
        {Object.entries(RECIPES_BY_SLOT).map(([slot, [recipe]]) => (
          <MealPlate
            key={slot}
            meal={{ mealId: recipe.id, ingredients: applySubstitutions(recipe, []).lines }}
            size={PLATE_SIZE_BY_SLOT[slot]}
          />
        ))}
      </View>
      <Text role="heading" variant="heading" color="onGradient" isCentered>
        Meals portioned for you
      </Text>
      <Text color="onGradient" isCentered>
        Tell us your weight, height and any foods you avoid. It takes about a minute.
      </Text>
      <Button
        variant="onGradient"
        label="Set up my meals"
        onPress={() => navigation.navigate('FoodSetup')}
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  plates: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
