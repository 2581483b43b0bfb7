import type { View } from 'react-native';

/** On a phone the tabs library says this itself. */
export function markCurrentTab(_tabs: View, _count: number, _current: number): void {}
