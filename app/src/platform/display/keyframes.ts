import { Platform } from 'react-native';

/** When its animation is taken off, an Android view goes back to the style that it had under it. */
export const forgetsStyleAfterAnimation = (): boolean => Platform.OS === 'android';
