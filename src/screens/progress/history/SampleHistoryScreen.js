import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { ListRow } from 'components/ListRow';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { useUnits } from 'hooks/useUnits';
import { selectCurrentDate } from 'store/app/slice';
import { selectAllDailySamples } from 'store/progress/selectors';
import { formatCount, formatRelativeDate } from 'utils/format';
import { SAMPLE_TYPES } from '../sampleTypes';
import { HistoryList } from './HistoryList';

function SampleRow({ record: { date, type, source, value } }) {
  const navigation = useNavigation();
  const currentDate = useSelector(selectCurrentDate);
  const { weightUnit } = useUnits();
  const { entryRoute, formatValue } = SAMPLE_TYPES[type];

  return (
    <ListRow
      title={formatValue(value, weightUnit)}
      description={formatRelativeDate(date, currentDate)}
      value={source === 'healthStore' ? 'Imported' : undefined}
      onPress={() => navigation.navigate(entryRoute, { date })}
    />
  );
}

/** Route parameter `type` is 'weight' or 'steps'. */
export function SampleHistoryScreen({ navigation, route }) {
  const { type } = route.params;
  const { icon, addLabel, historyTitle, entryRoute } = SAMPLE_TYPES[type];
  const samples = useSelector((state) => selectAllDailySamples(state, type));

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={historyTitle} />}
      footer={
        <Button label={addLabel} icon="add" onPress={() => navigation.navigate(entryRoute)} />
      }
    >
      <HistoryList
        records={samples}
        Row={SampleRow}
        describeMonth={(monthSamples) => formatCount(monthSamples.length, 'entry', 'entries')}
        emptyState={{
          icon,
          title: 'Nothing here yet',
          message:
            'What you add, and what comes from your phone’s health data, will be listed here.',
        }}
      />
    </Screen>
  );
}
