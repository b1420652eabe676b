import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

// Feedback is optional: a device without a vibration motor must not fail the action.
function ignoreFailure(feedback) {
  feedback.catch(() => {});
}

export const haptics = {
  notifySelected: () => ignoreFailure(selectionAsync()),
  notifyLogged: () => ignoreFailure(impactAsync(ImpactFeedbackStyle.Light)),
  notifyDeleted: () => ignoreFailure(impactAsync(ImpactFeedbackStyle.Medium)),
  notifyRestored: () => ignoreFailure(impactAsync(ImpactFeedbackStyle.Soft)),
  notifyCompleted: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
};
