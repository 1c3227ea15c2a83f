import { isRunningInExpoGo } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState } from 'react';
import { Platform, Text } from 'react-native';
import { App } from 'App';
import { DevPanel } from './panel/DevPanel';

export function DevApp({ environmentPromise, isPanelInitiallyOpen = false }) {
  const [environment, setEnvironment] = useState(null);
  const [startError, setStartError] = useState(null);
  const [isPanelOpen, setIsPanelOpen] = useState(isPanelInitiallyOpen);

  useEffect(() => {
    environmentPromise.then(setEnvironment, setStartError);
  }, [environmentPromise]);

  useEffect(() => {
    // Only a development build has a dev menu that takes custom items.
    if (Platform.OS === 'web' || isRunningInExpoGo()) return;
    registerDevMenuItems([
      { name: 'Midstride dev panel', callback: () => setIsPanelOpen(true), shouldCollapse: true },
    ]);
  }, []);

  if (startError)
    return <Text role="alert">{`The dev entry failed to start: ${startError.message}`}</Text>;
  if (!environment) return null;

  return (
    <>
      <App services={environment.services} />
      {isPanelOpen && <DevPanel {...environment} onClose={() => setIsPanelOpen(false)} />}
    </>
  );
}
