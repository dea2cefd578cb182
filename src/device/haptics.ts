import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export type Haptics = Record<'success' | 'failure' | 'selection', () => void>;

export const haptics: Haptics = {
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  failure: () => void notificationAsync(NotificationFeedbackType.Error),
  selection: () => void selectionAsync(),
};
