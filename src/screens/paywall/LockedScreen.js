import { useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { GradientCard } from 'components/GradientCard';
import { IconBadge } from 'components/IconBadge';
import { Screen } from 'components/Screen';
import { ScreenTitle } from 'components/ScreenTitle';
import { Text } from 'components/Text';
import { selectLockReason } from 'store/access';
import { Benefits } from './Benefits';
import { LOCK_TEXTS } from './lockTexts';

/** The content of every locked tab: the paywall card alone. */
export function LockedScreen({ navigation, route }) {
  const lockReason = useSelector(selectLockReason);
  const { icon, title, message } = LOCK_TEXTS[lockReason];

  return (
    <Screen>
      <ScreenTitle title={route.name} />
      <GradientCard>
        <IconBadge icon={icon} tone="onGradient" />
        <Text role="heading" variant="heading" color="onGradient">
          {title}
        </Text>
        <Text color="onGradient">{message}</Text>
        <Benefits isOnGradient />
        {lockReason === 'signedOut' ? (
          <Button
            variant="onGradient"
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        ) : (
          <Button
            variant="onGradient"
            label="See plans"
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </GradientCard>
    </Screen>
  );
}
