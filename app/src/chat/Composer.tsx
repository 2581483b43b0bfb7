import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { LIMITS } from '@core/limits';
import { useDraft } from '@/journal/drafts';
import { useScope } from '@/journal/scope';
import { t } from '@/strings';
import { Field } from '@/ui/Field';
import { IconAction } from '@/ui/IconAction';
import { Notice, OfflineNotice } from '@/ui/Notice';
import { useAction } from '@/ui/useAction';
import { askPast } from './askPast';

const draftSchema = z.string();

export function Composer({ year }: { year: number }): ReactElement {
  const scope = useScope();
  const draft = useDraft(`chat-${year}`, draftSchema);
  const message = draft.value?.trim() ?? '';
  const tooLong = message.length > LIMITS.chatMessage;
  const send = useAction(async () => {
    if (!message || tooLong) return;
    await askPast(scope, year, message);
    await draft.erase();
  });
  return (
    <View style={styles.composer}>
      {send.error ? (
        <Notice
          icon="alert-outline"
          text={send.error}
          actions={[{ label: t('common.tryAgain'), onPress: send.run }]}
        />
      ) : (
        <OfflineNotice />
      )}
      <Field
        dense
        label={t('chat.message')}
        value={draft.value ?? ''}
        error={tooLong ? t('chat.tooLong') : null}
        readOnly={send.busy}
        returnKeyType="send"
        submitBehavior="submit"
        blurOnSubmit={false}
        beside={
          <IconAction
            icon="send"
            mode="contained"
            label={t('chat.send')}
            loading={send.busy}
            onPress={() => send.run()}
          />
        }
        onChangeText={draft.set}
        onSubmitEditing={() => send.run()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: 12, paddingBottom: 8, gap: 6 },
});
