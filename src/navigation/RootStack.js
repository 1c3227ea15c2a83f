import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { DoubleTapGuard } from 'components/DoubleTapGuard';
import { hideToast } from 'components/Toast';
import { useServices } from 'context/ServicesContext';
import { useTheme } from 'context/ThemeContext';
import { selectAccessLevel } from 'store/access';
import { getEntryRoutes } from './entryRoutes';
import { ROUTES_BY_ACCESS_LEVEL } from './routes';
import { getScreenOptions } from './screenOptions';

const Stack = createStackNavigator();

function createNavigationTheme(colors, isDark) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

/** The guard remounts whenever a screen is pushed or popped. */
function renderGuardedStack({ state, children }) {
  return (
    <>
      {children}
      <DoubleTapGuard key={state.routes[state.index].key} />
    </>
  );
}

function AccessLevelStack({ level, previousLevel }) {
  const store = useStore();
  const navigationRef = useNavigationContainerRef();
  const { crashReporter } = useServices();
  const { colors, isDark, isMotionReduced } = useTheme();
  const theme = useMemo(() => createNavigationTheme(colors, isDark), [colors, isDark]);
  const [initialState] = useState(() => ({
    routes: getEntryRoutes(store.getState(), { level, previousLevel }),
  }));
  const routeCountRef = useRef(initialState.routes.length);

  function handleStateChange({ routes }) {
    crashReporter.recordNavigation(navigationRef.getCurrentRoute().name);
    // A toast from the previous screen would cover the controls of the new one.
    if (routes.length > routeCountRef.current) hideToast();
    routeCountRef.current = routes.length;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator layout={renderGuardedStack}>
        {ROUTES_BY_ACCESS_LEVEL[level].map(({ name, getComponent, presentation }) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={getScreenOptions({ presentation, isMotionReduced })}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Mounts a new stack whenever the access level changes, so no earlier screen stays open. */
export function RootStack() {
  const level = useSelector(selectAccessLevel);
  const [transition, setTransition] = useState({ level, previousLevel: null });
  if (level !== transition.level) setTransition({ level, previousLevel: transition.level });

  return <AccessLevelStack key={transition.level} {...transition} />;
}
