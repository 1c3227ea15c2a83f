import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ServicesContext } from 'context/ServicesContext';

/** Renders `element` inside the app's providers. The second argument is from `createTestStore`. */
export function renderWithStore(element, { store, services }) {
  return render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <NavigationContainer>{element}</NavigationContainer>
      </Provider>
    </ServicesContext>,
  );
}
