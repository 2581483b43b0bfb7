import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar, Text } from 'react-native-paper';
import { Button } from './Button';
import { useMessages } from './messages';
import { Sheet } from './Sheet';
import { useJournalTheme } from './theme';

const NOTICE_MS = 5000;
const NOTICE_WITH_ACTION_MS = 12_000;
const clearNotice = (): void => useMessages.setState({ notice: null });

/** The one host for every confirmation, error and snackbar. */
export function MessageHost(): ReactElement {
  const { colors } = useJournalTheme();
  const {
    questions: [question],
    notice,
  } = useMessages();
  return (
    <>
      {notice && (
        <Snackbar
          key={notice.text}
          visible
          action={notice.action}
          duration={notice.action ? NOTICE_WITH_ACTION_MS : NOTICE_MS}
          wrapperStyle={styles.snackbar}
          onDismiss={clearNotice}>
          {notice.text}
        </Snackbar>
      )}
      {question && (
        <Sheet
          title={question.title}
          onDismiss={() => question.settle(null)}
          actions={question.choices.map(({ label, answer, destructive }) => (
            <Button
              key={label}
              textColor={destructive ? colors.error : undefined}
              onPress={() => question.settle(answer)}>
              {label}
            </Button>
          ))}>
          {question.message ? <Text variant="bodyMedium">{question.message}</Text> : null}
        </Sheet>
      )}
    </>
  );
}

// The strip below already keeps clear of the home bar.
const styles = StyleSheet.create({ snackbar: { paddingBottom: 0 } });
