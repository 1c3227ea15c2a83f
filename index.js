import { registerRootComponent } from 'expo';
import { App } from 'App';
import { createServices } from 'services';

const services = createServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

registerRootComponent(() => <App services={services} />);
