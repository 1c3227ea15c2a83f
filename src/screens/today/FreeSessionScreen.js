import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { ReleaseCard } from 'screens/sessions/ReleaseCard';
import { Greeting } from './Greeting';

/** Today, until the free session has been finished. */
export function FreeSessionScreen() {
  return (
    <Screen>
      <Greeting />
      <ReleaseCard />
      <Notice
        icon="gift-outline"
        title="Your first session is free."
        message="No card or account needed. If you stop part-way, you can pick it up again here."
      />
    </Screen>
  );
}
