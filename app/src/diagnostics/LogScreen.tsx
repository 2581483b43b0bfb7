import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { DateTime } from 'luxon';
import { Divider, Text } from 'react-native-paper';
import { useLoaded } from '@/async/useLoaded';
import { saveDocument } from '@/platform/documents/documents';
import { readLog, type LogLine } from '@/platform/log';
import { t } from '@/strings';
import { EmptyState } from '@/ui/EmptyState';
import { Hint } from '@/ui/Hint';
import { IconAction } from '@/ui/IconAction';
import { notifyError } from '@/ui/messages';
import { Screen } from '@/ui/Screen';

async function share(lines: LogLine[]): Promise<void> {
  const text = lines.map(({ at, where, what, times }) => `${at}\t${where}\t${what}\t${times}\n`);
  await saveDocument('pixel-journal-log.txt', 'text/plain', async (write) =>
    write(new TextEncoder().encode(text.join(''))),
  );
}

function Line({ at, where, what, times }: LogLine): ReactElement {
  const when = DateTime.fromISO(at).toLocaleString(DateTime.DATETIME_MED);
  return (
    <View style={styles.padded}>
      <Text variant="titleSmall">{t('diagnostics.failed', { where })}</Text>
      <Text selectable variant="bodyMedium">
        {what}
      </Text>
      <Hint>{t('diagnostics.when', { when, count: times })}</Hint>
    </View>
  );
}

export function LogScreen(): ReactElement {
  const { value: lines } = useLoaded('log', readLog);
  return (
    <Screen
      title={t('diagnostics.title')}
      actions={
        <IconAction
          icon="share-variant-outline"
          label={t('diagnostics.share')}
          disabled={!lines?.length}
          onPress={() => void share(lines ?? []).catch(notifyError)}
        />
      }>
      {lines && (
        <FlatList
          tabIndex={0}
          data={lines}
          keyExtractor={({ where, what }) => where + what}
          renderItem={({ item }) => <Line {...item} />}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={<Hint style={styles.padded}>{t('diagnostics.explanation')}</Hint>}
          ListEmptyComponent={
            <EmptyState title={t('diagnostics.emptyTitle')} message={t('diagnostics.empty')} />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ padded: { paddingHorizontal: 16, paddingVertical: 12 } });
