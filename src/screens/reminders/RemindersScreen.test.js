import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { startReminderListeners } from 'store/reminders/listeners';
import { renderWithStore } from '../../../dev/testing/renderWithStore';
import { createTestStore } from '../../../dev/testing/testStore';
import { RemindersScreen } from './RemindersScreen';

async function renderScreen(devValues) {
  const environment = await createTestStore({ listeners: [startReminderListeners], devValues });
  await renderWithStore(<RemindersScreen />, environment);
  await screen.findByText('No reminders set');
  return environment;
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('the denied banner opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderScreen({ notificationPermission: 'denied' });
  await pressButton('Turn on reminders');

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('Retry schedules the reminders after a system error', async () => {
  const { services } = await renderScreen();
  const replaceScheduled = jest
    .spyOn(services.notifications, 'replaceScheduled')
    .mockRejectedValue(new Error('scheduling failed'));
  await pressButton('Turn on reminders');
  await screen.findByText(/We couldn’t set your reminders/);
  replaceScheduled.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByText(/^9 reminders set/)).toBeOnTheScreen();
});
