import { useEffect } from 'react';
import { useServices } from 'context/ServicesContext';

/** Opens the route of a tapped notification, or Today when the lock has removed that route. */
export function useNotificationTaps(navigation) {
  const { notifications } = useServices();

  useEffect(
    () =>
      notifications.subscribeToTaps(({ route }) => {
        if (!route) return;
        if (navigation.getState().routeNames.includes(route.name)) {
          navigation.navigate(route.name, route.params, { pop: true });
        } else {
          navigation.popTo('Tabs', { screen: 'Today' });
        }
      }),
    [navigation, notifications],
  );
}
