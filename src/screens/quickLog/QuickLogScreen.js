import { useDispatch, useSelector } from 'react-redux';
import { ActionTile, ActionTileRow } from 'components/ActionTile';
import { CardHeader } from 'components/CardHeader';
import { Sheet } from 'components/Sheet';
import { Text } from 'components/Text';
import { showToast } from 'components/Toast';
import { useWaterRing } from 'screens/water/useWaterRing';
import { WaterServings } from 'screens/water/WaterServings';
import {
  selectIsFastingEnabled,
  selectOverdueFast,
  selectRunningFast,
} from 'store/fasting/selectors';
import { endFast, startFast } from 'store/fasting/thunks';
import { deleteWaterLog, logWater } from 'store/water/thunks';

function selectHasOpenFast(state) {
  return Boolean(selectRunningFast(state) ?? selectOverdueFast(state));
}

export function QuickLogScreen({ navigation }) {
  const dispatch = useDispatch();
  const hasOpenFast = useSelector(selectHasOpenFast);
  const isFastingEnabled = useSelector(selectIsFastingEnabled);
  const water = useWaterRing();

  // The sheet still receives taps while it slides away, so each handler checks for focus.

  function openRoute(routeName) {
    if (navigation.isFocused()) navigation.replace(routeName);
  }

  function addWater(ml) {
    if (!navigation.isFocused()) return;
    const waterLog = dispatch(logWater(ml));
    navigation.goBack();
    showToast(`${ml} ml of water added.`, {
      actionLabel: 'Undo',
      onAction: () => dispatch(deleteWaterLog(waterLog)),
    });
  }

  // The Fasting sheet shows the result with its times to correct, or asks about an overdue fast.
  function toggleFast() {
    if (!navigation.isFocused()) return;
    dispatch(hasOpenFast ? endFast() : startFast());
    navigation.replace('Fasting');
  }

  return (
    <Sheet title="Quick log">
      <ActionTileRow>
        <ActionTile icon="search" title="Search food" onPress={() => openRoute('FoodSearch')} />
        <ActionTile icon="camera" title="Meal photo" onPress={() => openRoute('PhotoSource')} />
      </ActionTileRow>
      <ActionTileRow>
        {(hasOpenFast || isFastingEnabled) && (
          <ActionTile
            icon={hasOpenFast ? 'sunny' : 'moon'}
            title={hasOpenFast ? 'End fast' : 'Start fast'}
            onPress={toggleFast}
          />
        )}
        <ActionTile icon="scale" title="Weight" onPress={() => openRoute('WeightEntry')} />
        <ActionTile icon="footsteps" title="Steps" onPress={() => openRoute('StepsEntry')} />
      </ActionTileRow>
      <CardHeader title="Water">
        <Text variant="secondary" color="textSecondary">{`${water.value} ${water.caption}`}</Text>
      </CardHeader>
      <WaterServings onSelect={addWater} />
    </Sheet>
  );
}
