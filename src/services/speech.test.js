import * as Speech from 'expo-speech';
import { speech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

test('speak empties the queue first, and a following stop reaches the library last', () => {
  const calls = [];
  Speech.speak.mockImplementation((text) => calls.push(text));
  Speech.stop.mockImplementation(async () => calls.push('stop'));

  speech.speak('Left side.');
  speech.stop();

  expect(calls).toEqual(['stop', 'Left side.', 'stop']);
});
