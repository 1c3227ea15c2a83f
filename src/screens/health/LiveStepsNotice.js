import { Linking } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from 'components/Notice';
import { showErrorToast } from 'components/Toast';
import { requestPedometerPermission } from 'store/health/liveSteps';
import { selectPedometerPermission } from 'store/health/pedometerSlice';

/** The pedometer's permission, with the way to grant it. Renders nothing without a sensor. */
export function LiveStepsNotice() {
  const dispatch = useDispatch();
  const permission = useSelector(selectPedometerPermission);

  switch (permission) {
    case 'granted':
      return <Notice tone="success" message="Live steps are on while Midstride is open." />;
    case 'undetermined':
      return (
        <Notice
          icon="walk-outline"
          message="Watch your steps count up as you walk. This uses your phone’s motion sensor, only while Midstride is open."
          actionLabel="Turn on live steps"
          onAction={() => dispatch(requestPedometerPermission()).catch(showErrorToast)}
        />
      );
    case 'denied':
      return (
        <Notice
          icon="walk-outline"
          message="Live steps are off. To turn them on, allow motion or physical activity for Midstride."
          actionLabel="Open Settings"
          onAction={() => Linking.openSettings().catch(showErrorToast)}
        />
      );
    default:
      return null;
  }
}
