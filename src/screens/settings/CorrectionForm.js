import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { ScreenTitle } from 'components/ScreenTitle';
import { useFormExit } from 'hooks/useFormExit';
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
  const { finishForm, discardDialog } = useFormExit(isDirty && status !== 'safeguardApplied');

  function saveCorrection() {
    Keyboard.dismiss();
    const result = dispatch(submitCorrection(correction));
    setStatus(result);
    if (result === 'applied') finishForm(() => AccessibilityInfo.announceForAccessibility('Saved'));
  }

  function confirmCorrection() {
    setStatus('applied');
    finishForm(() => dispatch(applyCorrection(correction)));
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
      {discardDialog}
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
