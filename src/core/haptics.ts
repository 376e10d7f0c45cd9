import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// Not every device can buzz, and a save does not depend on it.
const buzz = (type: NotificationFeedbackType) =>
  void notificationAsync(type).catch(() => undefined);

export const buzzSaved = (): void => buzz(NotificationFeedbackType.Success);
export const buzzWarning = (): void => buzz(NotificationFeedbackType.Warning);
