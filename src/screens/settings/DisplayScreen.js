import { useDispatch, useSelector } from 'react-redux';
import { Card } from 'components/Card';
import { CardHeader } from 'components/CardHeader';
import { ListGroup } from 'components/ListGroup';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { SegmentedControl } from 'components/SegmentedControl';
import { SwitchRow } from 'components/SwitchRow';
import { useUnits } from 'hooks/useUnits';
import { selectSettings, settingsChanged } from 'store/settings/slice';

const CHOICES = [
  {
    field: 'weightUnit',
    title: 'Weight',
    options: [
      { value: 'kg', title: 'Kilograms' },
      { value: 'lb', title: 'Pounds' },
      { value: 'st', title: 'Stones' },
    ],
  },
  {
    field: 'heightUnit',
    title: 'Height',
    options: [
      { value: 'cm', title: 'Centimetres' },
      { value: 'ft', title: 'Feet and inches' },
    ],
  },
  {
    field: 'theme',
    title: 'Theme',
    options: [
      { value: 'system', title: 'System' },
      { value: 'light', title: 'Light' },
      { value: 'dark', title: 'Dark' },
    ],
  },
];

export function DisplayScreen() {
  const dispatch = useDispatch();
  const settings = { ...useSelector(selectSettings), ...useUnits() };

  return (
    <Screen header={<ScreenHeader title="Units and display" />}>
      {CHOICES.map(({ field, title, options }) => (
        <Card key={field}>
          <CardHeader title={title} />
          <SegmentedControl
            label={title}
            options={options}
            value={settings[field]}
            onChange={(value) => dispatch(settingsChanged({ [field]: value }))}
          />
        </Card>
      ))}
      <ListGroup>
        <SwitchRow
          icon="volume-high-outline"
          title="Spoken cues"
          description="A voice guides each session"
          isOn={!settings.isSpeechMuted}
          onChange={(isOn) => dispatch(settingsChanged({ isSpeechMuted: !isOn }))}
        />
      </ListGroup>
    </Screen>
  );
}
