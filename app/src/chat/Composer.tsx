import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '@core/limits';
import { useScope } from '@/journal/scope';
import { t } from '@/strings';
import { Field } from '@/ui/Field';
import { IconAction } from '@/ui/IconAction';
import { Notice, OfflineNotice } from '@/ui/Notice';
import { useAction } from '@/ui/useAction';
import { askPast } from './askPast';
import { useQuestionDraft } from './questionDraft';
import { Suggestions } from './Suggestions';

export function Composer({
  year,
  asked,
}: {
  year: number;
  asked: readonly string[];
}): ReactElement {
  const scope = useScope();
  const draft = useQuestionDraft(year);
  const [isTouched, setIsTouched] = useState(false);
  // The app may have closed between storing a question and erasing its draft.
  const typed = !isTouched && draft.value?.trim() === asked.at(-1) ? '' : (draft.value ?? '');
  const tooLong = typed.trim().length > LIMITS.chatMessage;
  function type(text: string): void {
    setIsTouched(true);
    draft.set(text);
  }
  const send = useAction(async (text: string) => {
    if (!text.trim() || tooLong) return;
    await askPast(scope, year, text.trim());
    await draft.erase();
  });
  function askSuggested(question: string): Promise<void> {
    type(question);
    return send.run(question);
  }
  return (
    <View style={styles.composer}>
      {send.error ? (
        <Notice
          icon="alert-outline"
          text={send.error}
          actions={[{ label: t('common.tryAgain'), onPress: () => send.run(typed) }]}
        />
      ) : (
        <OfflineNotice />
      )}
      {!typed && <Suggestions year={year} asked={asked} onAsk={askSuggested} />}
      <Field
        dense
        label={t('chat.message')}
        value={typed}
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
            onPress={() => send.run(typed)}
          />
        }
        onChangeText={type}
        onSubmitEditing={() => send.run(typed)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: 12, paddingBottom: 8, gap: 6 },
});
