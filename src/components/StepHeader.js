import { ProgressBar } from './ProgressBar';
import { ScreenHeader } from './ScreenHeader';
import { Text } from './Text';

/** The ScreenHeader of a sequence of questions. `stepIndex` is zero-based. */
export function StepHeader({ stepIndex, stepCount, dismissType }) {
  const stepNumber = stepIndex + 1;

  return (
    <ScreenHeader
      dismissType={dismissType}
      action={
        <Text variant="secondary" color="textSecondary">
          {`${stepNumber} of ${stepCount}`}
        </Text>
      }
    >
      <ProgressBar fraction={stepNumber / stepCount} />
    </ScreenHeader>
  );
}
