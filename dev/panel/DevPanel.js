import axios from 'axios';
import { reloadAppAsync } from 'expo';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { CardHeader } from 'components/CardHeader';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { ScreenTitle } from 'components/ScreenTitle';
import { SegmentedControl } from 'components/SegmentedControl';
import { Text } from 'components/Text';
import { MS_PER_DAY, MS_PER_HOUR } from 'utils/dates';
import { SCENARIOS } from '../scenarios/definitions';
import { DEVICE_SWITCHES, SERVER_SWITCHES } from './switches';

const CLOCK_STEPS_MS = {
  'Add an hour': MS_PER_HOUR,
  'Add a day': MS_PER_DAY,
  'Add a week': 7 * MS_PER_DAY,
};

function SwitchList({ switches, values, onChange }) {
  return Object.entries(switches).map(([name, { label, values: allowedValues }]) => (
    <Card key={name}>
      <Text variant="secondaryStrong">{label}</Text>
      <SegmentedControl
        label={label}
        options={allowedValues.map((value) => ({ value, title: String(value) }))}
        value={values[name] ?? allowedValues[0]}
        onChange={(value) => onChange({ [name]: value })}
      />
    </Card>
  ));
}

function ServerSwitches({ apiUrl }) {
  const url = `${apiUrl}/dev/switches`;
  const [values, setValues] = useState(null);

  useEffect(() => {
    axios.get(url).then(
      ({ data }) => setValues(data),
      () => setValues(null),
    );
  }, [url]);

  if (!values) return <Notice message={`No answer from ${url}.`} />;
  return (
    <SwitchList
      switches={SERVER_SWITCHES}
      values={values}
      onChange={(changes) =>
        axios.put(url, changes).then(() => setValues({ ...values, ...changes }))
      }
    />
  );
}

export function DevPanel({ devState, services: { clock }, apiUrl, onClose }) {
  const values = useSyncExternalStore(devState.subscribe, devState.getValues);
  const { clockOffsetMs = 0, subscription } = values;

  async function restartWith(changes) {
    await devState.setValues(changes);
    await reloadAppAsync();
  }

  return (
    <Modal aria-label="Dev panel" onRequestClose={onClose}>
      <SafeAreaProvider>
        <Screen footer={<Button label="Close panel" onPress={onClose} />}>
          <ScreenTitle title="Dev panel" subtitle={new Date(clock.now()).toLocaleString()} />
          <ListGroup>
            {Object.entries(CLOCK_STEPS_MS).map(([title, stepMs]) => (
              <ListRow
                key={title}
                title={title}
                onPress={() => restartWith({ clockOffsetMs: clockOffsetMs + stepMs })}
              />
            ))}
            <ListRow title="Use the real time" onPress={() => restartWith({ clockOffsetMs: 0 })} />
            {subscription && (
              <ListRow
                title="Cancel in the store"
                onPress={() =>
                  restartWith({ subscription: { ...subscription, cancelledAt: clock.now() } })
                }
              />
            )}
          </ListGroup>
          <CardHeader title="Switches" />
          <SwitchList switches={DEVICE_SWITCHES} values={values} onChange={devState.setValues} />
          <ServerSwitches apiUrl={apiUrl} />
          <CardHeader title="Scenarios" />
          <ListGroup>
            {Object.entries(SCENARIOS).map(([name, { description }]) => (
              <ListRow
                key={name}
                title={name}
                description={description}
                onPress={() => restartWith({ nextScenarioName: name })}
              />
            ))}
          </ListGroup>
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
