import { haptics } from './haptics';

const mockPlayFeedback = jest.fn(async (_feedback: string) => undefined);
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  impactAsync: (style: string) => mockPlayFeedback(`impact ${style}`),
  notificationAsync: (type: string) => mockPlayFeedback(`notification ${type}`),
  selectionAsync: () => mockPlayFeedback('selection'),
}));

it.each([
  ['press', 'impact light'],
  ['selection', 'selection'],
  ['success', 'notification success'],
  ['error', 'notification error'],
] as const)('plays pattern %s as %s feedback', (pattern, expectedFeedback) => {
  haptics.playHaptic(pattern);

  expect(mockPlayFeedback).toHaveBeenLastCalledWith(expectedFeedback);
});
