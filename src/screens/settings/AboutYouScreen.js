import { useSelector } from 'react-redux';
import { ListRow } from 'components/ListRow';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { useUnits } from 'hooks/useUnits';
import { selectProfile } from 'store/programme/selectors';
import { selectKnownWeightKg } from 'store/settings/corrections';
import { DETAIL_SECTIONS, MEASUREMENTS_DETAIL_ID } from './details';
import { SettingsSection } from './SettingsSection';

export function AboutYouScreen({ navigation }) {
  const profile = useSelector(selectProfile);
  const weightKg = useSelector(selectKnownWeightKg);
  const units = useUnits();

  function openEditor(detailId) {
    if (detailId === MEASUREMENTS_DETAIL_ID) navigation.navigate('EditMeasurements');
    else navigation.navigate('EditAnswer', { questionId: detailId });
  }

  return (
    <Screen header={<ScreenHeader title="About you" />}>
      {DETAIL_SECTIONS.map((section) => (
        <SettingsSection key={section.title} title={section.title}>
          {section.details.map(({ id, icon, title, describeAnswer }) => (
            <ListRow
              key={id}
              icon={icon}
              title={title}
              description={describeAnswer(profile, { weightKg, units })}
              onPress={() => openEditor(id)}
            />
          ))}
        </SettingsSection>
      ))}
    </Screen>
  );
}
