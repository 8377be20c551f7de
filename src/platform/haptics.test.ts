import { createHaptics } from './haptics';

it.each([
  ['playSuccess', 'success'],
  ['playWarning', 'warning'],
])('%s plays the notification feedback %s', (method, feedbackType) => {
  const library = {
    NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
    notificationAsync: jest.fn(),
  };
  createHaptics(library)[method]();
  expect(library.notificationAsync).toHaveBeenCalledWith(feedbackType);
});
