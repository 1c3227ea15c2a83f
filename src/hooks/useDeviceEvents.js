import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { useServices } from 'context/ServicesContext';
import {
  appBackgrounded,
  appForegrounded,
  clockTicked,
  connectivityChanged,
} from 'store/app/slice';
import { MS_PER_MINUTE } from 'utils/dates';

/** Dispatches each new minute, connectivity changes, and moves to and from the foreground. */
export function useDeviceEvents() {
  const dispatch = useDispatch();
  const { clock, network } = useServices();

  useEffect(
    () => network.subscribeToConnectivity((isOnline) => dispatch(connectivityChanged(isOnline))),
    [dispatch, network],
  );

  useEffect(() => {
    let timeoutId;

    function tickClock() {
      const now = clock.now();
      dispatch(clockTicked(now));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(tickClock, MS_PER_MINUTE - (now % MS_PER_MINUTE));
    }

    tickClock();
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS is inactive under Control Centre and permission prompts, with the app still open.
      if (appState === 'inactive') return;
      tickClock();
      dispatch(appState === 'active' ? appForegrounded() : appBackgrounded());
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [clock, dispatch]);
}
