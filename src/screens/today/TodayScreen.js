import { StyleSheet, View } from 'react-native';
import { Screen } from 'components/Screen';
import { useLayout } from 'hooks/useLayout';
import { FastingTile } from 'screens/fasting/FastingTile';
import { TodayMealsCard } from 'screens/food/TodayMealsCard';
import { StepsTile } from 'screens/health/StepsTile';
import { ReviewDueCard } from 'screens/review/ReviewDueCard';
import { ReleaseCard } from 'screens/sessions/ReleaseCard';
import { WorkoutCard } from 'screens/sessions/WorkoutCard';
import { WaterTile } from 'screens/water/WaterTile';
import { SPACING } from 'theme/tokens';
import { Greeting } from './Greeting';
import { PhaseBar } from './PhaseBar';
import { TrialEndNotice } from './TrialEndNotice';

export function TodayScreen() {
  const { isLargeText } = useLayout();

  return (
    <Screen>
      <View>
        <Greeting />
        <PhaseBar />
      </View>
      <TrialEndNotice />
      <ReviewDueCard />
      <ReleaseCard />
      <WorkoutCard />
      <View style={[styles.tiles, !isLargeText && styles.row]}>
        <FastingTile />
        <WaterTile />
        <StepsTile />
      </View>
      <TodayMealsCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.md },
  row: { flexDirection: 'row' },
});
