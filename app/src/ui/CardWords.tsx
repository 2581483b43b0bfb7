import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useJournalTheme } from './theme';
import { UserText } from './UserText';

interface Props {
  question?: string | null;
  title?: string;
  words?: string | null;
}

/** The question that a memory answers, its title and its first lines, as a card shows them. */
export function CardWords({ question, title, words }: Props): ReactElement {
  const { colors } = useJournalTheme();
  return (
    <>
      {question ? (
        <UserText
          variant="bodyMedium"
          numberOfLines={2}
          style={[styles.question, { color: colors.onSurfaceVariant }]}>
          {question}
        </UserText>
      ) : null}
      {title ? (
        <UserText variant="titleMedium" numberOfLines={2}>
          {title}
        </UserText>
      ) : null}
      {words ? (
        <UserText variant="bodyLarge" numberOfLines={4}>
          {words}
        </UserText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ question: { fontStyle: 'italic' } });
