import * as Haptics from 'expo-haptics';

// A device without a vibration motor rejects, and nothing depends on the buzz.
const ignore = (): void => undefined;

export const haptics = {
  tap: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: (): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
};
