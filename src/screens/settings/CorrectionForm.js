import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from 'components/Button';
import { DiscardGuard } from 'components/DiscardGuard';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { ScreenTitle } from 'components/ScreenTitle';
import { applyCorrection, submitCorrection } from 'store/settings/corrections';
import { SafeguardExplanation } from './SafeguardExplanation';
import { TargetChangeDialog } from './TargetChangeDialog';

/**
 * A screen whose `children` edit `correction`. `handleSubmit`, from react-hook-form, validates the
 * fields before saving.
 */
export function CorrectionForm({
  title,
  subtitle,
  correction,
  isDirty,
  isSaveDisabled = false,
  handleSubmit = (onValid) => onValid,
  children,
}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  // `editing`, or a result of `submitCorrection`.
  const [status, setStatus] = useState('editing');

  // Leaving waits for the render that disables DiscardGuard.
  useEffect(() => {
    if (status === 'applied') navigation.goBack();
  }, [navigation, status]);

  function saveCorrection() {
    Keyboard.dismiss();
    setStatus(dispatch(submitCorrection(correction)));
  }

  function confirmCorrection() {
    dispatch(applyCorrection(correction));
    setStatus('applied');
  }

  if (status === 'safeguardApplied') return <SafeguardExplanation onDone={navigation.goBack} />;

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button label="Save" disabled={isSaveDisabled} onPress={handleSubmit(saveCorrection)} />
      }
    >
      <ScreenTitle title={title} subtitle={subtitle} />
      {children}
      <DiscardGuard hasUnsavedChanges={isDirty && status !== 'applied'} />
      {status === 'confirmationRequired' && (
        <TargetChangeDialog
          correction={correction}
          onConfirm={confirmCorrection}
          onDismiss={() => setStatus('editing')}
        />
      )}
    </Screen>
  );
}
