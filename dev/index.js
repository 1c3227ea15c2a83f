import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { prepareBrowser } from './browser/prepareBrowser';
import { DevApp } from './DevApp';
import { startEnvironment } from './environment';

const launchOptions = Platform.OS === 'web' ? prepareBrowser() : {};
const environmentPromise = startEnvironment(launchOptions);

registerRootComponent(() => (
  <DevApp
    environmentPromise={environmentPromise}
    isPanelInitiallyOpen={launchOptions.isPanelOpen}
  />
));
