import type { ViewProps } from 'react-native';

/** A phone's navigator already takes a covered screen out of the view tree. */
export const coveredScreenProps: ViewProps = {};
