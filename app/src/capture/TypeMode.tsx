import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { captureDay } from '@core/days';
import { limitEdit, type LimitedEdit } from '@core/limitEdit';
import { LIMITS } from '@core/limits';
import { countGraphemes } from '@core/text';
import { useScope, type Scope } from '@/journal/scope';
import { handToEditor } from '@/memories/editorDrafts';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Hint } from '@/ui/Hint';
import { replaceWith } from '@/ui/navigation';
import { useJournalTheme } from '@/ui/theme';
import { useAction } from '@/ui/useAction';
import { blankDraft, setCaptureDraft, captureDraftsOf, type CaptureDraft } from './captureDrafts';
import { DailyFrame } from './DailyFrame';
import { useSave } from './useSave';

const LIMIT = LIMITS.dailyGraphemes;

/** A draft that is taken up again begins anew, unless it still counts for an earlier day. */
function resumeDraft(scope: Scope): CaptureDraft {
  const blank = blankDraft();
  const kept = captureDraftsOf(scope).getState().type;
  if (!kept) return blank;
  const countsForEarlier = captureDay(kept.began, new Date()) !== blank.began.day;
  return countsForEarlier ? kept : { ...kept, began: blank.began };
}

export function TypeMode(): ReactElement {
  const scope = useScope();
  const { colors, fonts } = useJournalTheme();
  const [draft] = useState(() => resumeDraft(scope));
  const [{ text, caret }, setEdit] = useState<LimitedEdit>({
    text: draft.words ?? '',
    caret: draft.words?.length ?? null,
  });
  const { save, error, isSaving } = useSave('type', async () => ({ ...draft, words: text }));
  const used = countGraphemes(text);

  const keepWriting = useAction(async () => {
    if (isSaving()) return;
    const carried = text.trim()
      ? await handToEditor(scope, { body: text }, draft.began)
      : undefined;
    await setCaptureDraft(scope, 'type', null);
    replaceWith('Write', { draft: carried });
  });

  function change(typed: string): void {
    if (isSaving()) return;
    const edit = limitEdit(text, typed, LIMIT);
    setEdit(edit);
    void setCaptureDraft(scope, 'type', edit.text.trim() ? { ...draft, words: edit.text } : null);
  }

  return (
    <DailyFrame
      mode="type"
      canSave={text.trim() !== ''}
      onSave={save}
      error={error ?? keepWriting.error}>
      <View style={styles.writing}>
        <TextInput
          autoFocus
          multiline
          aria-label={t('capture.words')}
          placeholder={t('capture.placeholder')}
          placeholderTextColor={colors.onSurfaceVariant}
          value={text}
          selection={caret === null ? undefined : { start: caret, end: caret }}
          style={[
            fonts.bodyLarge,
            styles.input,
            {
              color: colors.onSurface,
              backgroundColor: colors.elevation.level1,
              borderColor: colors.primary,
            },
          ]}
          onChangeText={change}
          onSelectionChange={() => caret !== null && setEdit((edit) => ({ ...edit, caret: null }))}
        />
        <View style={styles.footer}>
          <Hint
            aria-label={t('capture.counterLabel', { used, limit: LIMIT })}
            style={[styles.counter, used >= LIMIT && { color: colors.secondary }]}>
            {t('capture.counter', { used, limit: LIMIT })}
          </Hint>
          <Button icon="text-long" onPress={() => void keepWriting.run()}>
            {t('capture.keepWriting')}
          </Button>
        </View>
        {used >= LIMIT && <Hint role="status">{t('capture.full')}</Hint>}
      </View>
    </DailyFrame>
  );
}

const styles = StyleSheet.create({
  writing: { flexGrow: 1, gap: 4 },
  input: {
    flexGrow: 1,
    minHeight: 104,
    maxHeight: 240,
    padding: 14,
    paddingTop: 14,
    borderWidth: 2,
    borderRadius: 18,
    outlineStyle: 'solid',
    outlineWidth: 0,
    verticalAlign: 'top',
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  counter: { paddingLeft: 8, fontVariant: ['tabular-nums'] },
});
