import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import { Linking } from 'react-native';
import { simulatePhoneDisplay } from './phoneDisplay';

/** Sets up the browser preview, and returns the launch options from its URL. */
export function prepareBrowser() {
  // The Lottie player would otherwise download its engine from a CDN.
  setWasmUrl(require('@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm'));
  simulatePhoneDisplay();
  // The dev panel's permission switches take the role of the phone's Settings.
  Linking.openSettings = async () => window.location.assign('?panel');

  const url = new URL(window.location.href);
  const scenarioName = url.searchParams.get('scenario');

  // A reload keeps the data instead of loading the scenario again.
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url);

  return { scenarioName, isPanelOpen: url.searchParams.has('panel') };
}
