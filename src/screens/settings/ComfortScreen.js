import { useDispatch, useSelector } from 'react-redux';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { SwitchRow } from 'components/SwitchRow';
import { Text } from 'components/Text';
import { selectProfile } from 'store/programme/selectors';
import { updateProgramme } from 'store/programme/thunks';
import { toggleItem } from 'utils/arrays';
import { SettingsSection } from './SettingsSection';

/** Each switch adds its `item` to, or removes it from, the Profile array `field`. */
const SECTIONS = [
  {
    field: 'avoidedDemands',
    title: 'Positions',
    switches: [
      {
        item: 'kneeling',
        icon: 'body-outline',
        title: 'No kneeling',
        description: 'Nothing on your knees',
      },
      {
        item: 'floor',
        icon: 'arrow-up-circle-outline',
        title: 'No floor work',
        description: 'Standing or seated only',
      },
      {
        item: 'wrists',
        icon: 'hand-left-outline',
        title: 'Spare my wrists',
        description: 'No weight on your hands',
      },
    ],
  },
  {
    field: 'walkSubstitutions',
    title: 'Cardio',
    switches: [
      {
        item: 'incline',
        icon: 'trending-up-outline',
        title: 'Walk instead of incline',
        description: 'No hill or treadmill needed',
      },
      {
        item: 'row',
        icon: 'walk-outline',
        title: 'Walk instead of rowing',
        description: 'No rowing machine needed',
      },
    ],
  },
];

export function ComfortScreen() {
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const toggleSetting = (field, item) =>
    dispatch(updateProgramme({ profileChanges: { [field]: toggleItem(profile[field], item) } }));

  return (
    <Screen header={<ScreenHeader title="Comfort" />}>
      <Text color="textSecondary">
        Tell us what doesn’t suit you. From your next session, we’ll choose other movements.
      </Text>
      {SECTIONS.map(({ field, title, switches }) => (
        <SettingsSection key={field} title={title}>
          {switches.map(({ item, ...rowProps }) => (
            <SwitchRow
              key={item}
              {...rowProps}
              isOn={profile[field].includes(item)}
              onChange={() => toggleSetting(field, item)}
            />
          ))}
        </SettingsSection>
      ))}
    </Screen>
  );
}
