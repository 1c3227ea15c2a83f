import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { StatusView } from 'components/StatusView';
import { showToast } from 'components/Toast';
import { useServices } from 'context/ServicesContext';
import { useAsyncAction } from 'hooks/useAsyncAction';
import { connectHealthStore, refreshHealthData } from 'store/health/healthImport';
import {
  healthImportDisabled,
  selectHasHealthImportFailed,
  selectIsHealthImportEnabled,
} from 'store/health/slice';
import { LiveStepsNotice } from './LiveStepsNotice';
import { SampleTypeRow } from './SampleTypeRow';
import { useHealthStatus } from './useHealthStatus';

export function HealthDataScreen({ navigation }) {
  const dispatch = useDispatch();
  const { health } = useServices();
  const { status, icon, tone, title, message, settingsLabel, openSettings } = useHealthStatus();
  const isImportEnabled = useSelector(selectIsHealthImportEnabled);
  const hasImportFailed = useSelector(selectHasHealthImportFailed);
  const connection = useAsyncAction(() => dispatch(connectHealthStore()));

  function stopImporting() {
    dispatch(healthImportDisabled());
    showToast('Importing has stopped. What’s already here stays.');
  }

  return (
    <Screen
      header={<ScreenHeader title="Health data" />}
      footer={
        <>
          {connection.error && (
            <Notice tone="danger" message={`We couldn’t reach ${health.name}. Please try again.`} />
          )}
          {status === 'disconnected' && (
            <Button label="Continue" isLoading={connection.isPending} onPress={connection.run} />
          )}
          {settingsLabel !== undefined && <Button label={settingsLabel} onPress={openSettings} />}
          {isImportEnabled && (
            <Button
              variant="text"
              label="Stop importing"
              disabled={connection.isPending}
              onPress={stopImporting}
            />
          )}
        </>
      }
    >
      <StatusView icon={icon} tone={tone} title={title} message={message} />
      {hasImportFailed && (
        <Notice
          tone="danger"
          message={`We couldn’t read from ${health.name} just now.`}
          actionLabel="Retry"
          onAction={() => dispatch(refreshHealthData())}
        />
      )}
      {status !== 'unavailable' && (
        <ListGroup>
          <SampleTypeRow
            type="steps"
            icon="footsteps-outline"
            purpose="Your daily total, for Today and Progress"
          />
          <SampleTypeRow
            type="weight"
            icon="scale-outline"
            purpose="For your trend and your phase reviews"
          />
          <ListRow
            icon="shield-checkmark-outline"
            title="Privacy"
            description="We only read. Your data is kept with your account and never sold."
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListGroup>
      )}
      {isImportEnabled && <LiveStepsNotice />}
    </Screen>
  );
}
