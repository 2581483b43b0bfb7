import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useJournalTheme } from './theme';
import { UserText } from './UserText';

interface Props {
  question?: ReactNode;
  title?: ReactNode;
  words?: ReactNode;
  /** For excerpts that must show to their end, where a search's match may be. */
  isWhole?: boolean;
}

/** The question that a memory answers, its title and its first lines, as a card shows them. */
export function CardWords({ question, title, words, isWhole }: Props): ReactElement {
  const { colors } = useJournalTheme();
  return (
    <>
      {question ? (
        <UserText
          variant="bodyMedium"
          numberOfLines={isWhole ? undefined : 2}
          style={[styles.question, { color: colors.onSurfaceVariant }]}>
          {question}
        </UserText>
      ) : null}
      {title ? (
        <UserText variant="titleMedium" numberOfLines={isWhole ? undefined : 2}>
          {title}
        </UserText>
      ) : null}
      {words ? (
        <UserText variant="bodyLarge" numberOfLines={isWhole ? undefined : 4}>
          {words}
        </UserText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ question: { fontStyle: 'italic' } });
