import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

/** A memory's title and first lines, as a card shows them. */
export function CardWords({
  title,
  words,
}: {
  title?: string;
  words?: string | null;
}): ReactElement {
  return (
    <>
      {title ? (
        <Text variant="titleMedium" numberOfLines={2}>
          {title}
        </Text>
      ) : null}
      {words ? (
        <Text variant="bodyLarge" numberOfLines={4}>
          {words}
        </Text>
      ) : null}
    </>
  );
}
