import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Notice } from 'components/Notice';
import { MealPlate } from 'components/plate/MealPlate';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { ScreenTitle } from 'components/ScreenTitle';
import { StatusView } from 'components/StatusView';
import { ALLERGY_ADVICE } from 'content/meals/avoidedFoods';
import { createStyles } from 'context/ThemeContext';
import { useLayout } from 'hooks/useLayout';
import { selectCurrentDate } from 'store/app/slice';
import { selectMealSlot } from 'store/food/mealSelectors';
import { SPACING } from 'theme/tokens';
import { formatMinutes, formatRelativeDate } from 'utils/format';
import { formatSlotHeading } from '../foodTexts';
import { NutritionPills } from '../NutritionPills';
import { MealFooter } from './MealFooter';
import { MethodCard } from './MethodCard';
import { PortionCard } from './PortionCard';

// Extends the backdrop above the content, where iOS overscroll would otherwise show a gap.
const OVERSCROLL_HEIGHT = 600;

export function MealDetailScreen({ route }) {
  const { date, slot } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isNarrow } = useLayout();
  const currentDate = useSelector(selectCurrentDate);
  const mealSlot = useSelector((state) => selectMealSlot(state, date, slot));
  const { meal } = mealSlot;
  const isFuture = date > currentDate;

  if (!meal) {
    return (
      <Screen header={<ScreenHeader />}>
        <StatusView
          icon="restaurant-outline"
          title="No meal here"
          message="Nothing is planned or logged for this time."
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <View style={[styles.backdrop, { marginTop: -insets.top, paddingTop: insets.top }]}>
          <ScreenHeader title={formatRelativeDate(date, currentDate)} />
        </View>
      }
      footer={<MealFooter date={date} mealSlot={mealSlot} isFuture={isFuture} />}
      contentKey={meal.mealId}
    >
      <View style={[styles.backdrop, styles.hero]}>
        <MealPlate meal={meal} size={isNarrow ? 150 : 200} />
      </View>
      <ScreenTitle
        overline={`${formatSlotHeading(mealSlot)} · ${formatMinutes(meal.minutes)} to make`}
        title={meal.name}
      />
      <NutritionPills nutrition={meal} />
      <PortionCard date={date} mealSlot={mealSlot} isFuture={isFuture} />
      <MethodCard steps={meal.method} />
      <Notice message={ALLERGY_ADVICE} />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.mealBackdrop },
  hero: {
    alignItems: 'center',
    marginHorizontal: -SPACING.page,
    marginTop: -OVERSCROLL_HEIGHT,
    marginBottom: SPACING.xs,
    paddingTop: OVERSCROLL_HEIGHT - SPACING.xs,
    paddingBottom: SPACING.lg,
  },
}));
