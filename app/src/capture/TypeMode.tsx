import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { limitEdit } from '@core/limitEdit';
import { LIMITS } from '@core/limits';
import { countGraphemes } from '@core/text';
import { useScope, type Scope } from '@/journal/scope';
import { handToEditor } from '@/memories/editorDrafts';
import { typingStyle } from '@/platform/display/quirks';
import { logged } from '@/platform/log';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Hint } from '@/ui/Hint';
import { replaceWith } from '@/ui/navigation';
import { useJournalTheme } from '@/ui/theme';
import { useAction } from '@/ui/useAction';
import { changeDraft, closeDraft, eraseDraft } from './captureDrafts';
import { DailyFrame } from './DailyFrame';
import { hasContent, type CaptureDraft } from './draft';
import { PhotoButtons, Photos } from './Photos';
import { usePhotos } from './usePhotos';
import { useSave } from './useSave';

const LIMIT = LIMITS.dailyGraphemes;

/** The editor's draft is stored before this one goes, so a kill in between loses nothing. */
async function goOnInEditor(scope: Scope, draft: CaptureDraft): Promise<void> {
  const { words, question, photos, missedDay, began } = draft;
  const fields = { body: words ?? '', question, mediaRefs: photos, date: missedDay ?? began.day };
  if (!hasContent(draft)) return replaceWith('Write', { date: fields.date });
  const handed = await handToEditor(scope, fields, began);
  closeDraft(scope, draft);
  await eraseDraft(scope, draft, photos).catch(logged('erase a draft'));
  replaceWith('Write', { draft: handed });
}

export function TypeMode({ draft }: { draft: CaptureDraft }): ReactElement {
  const scope = useScope();
  const { colors, fonts } = useJournalTheme();
  const text = draft.words ?? '';
  const [caret, setCaret] = useState(draft.words?.length ?? null);
  const { save, error, isSaving } = useSave(draft);
  const adding = usePhotos(draft);
  const keepWriting = useAction(async () => isSaving() || goOnInEditor(scope, draft));
  const used = countGraphemes(text);
  // The field is ready a frame sooner without the row beneath it.
  const hasFooter = useDeferredValue(true, false);

  function change(typed: string): void {
    if (isSaving()) return;
    const edit = limitEdit(text, typed, LIMIT);
    setCaret(edit.caret);
    void changeDraft(scope, draft, { words: edit.text });
  }

  return (
    <DailyFrame
      draft={draft}
      canSave={hasContent(draft) && !adding.busy}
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
            typingStyle(text),
            {
              color: colors.onSurface,
              backgroundColor: colors.elevation.level1,
              borderColor: colors.primary,
            },
          ]}
          onChangeText={change}
          onSelectionChange={() => setCaret(null)}
        />
        {hasFooter && (
          <View style={styles.footer}>
            <PhotoButtons adding={adding} />
            <Hint
              aria-label={t('capture.counterLabel', { used, limit: LIMIT })}
              style={[styles.counter, used >= LIMIT && { color: colors.secondary }]}>
              {t('capture.counter', { used, limit: LIMIT })}
            </Hint>
            <Button icon="text-long" disabled={adding.busy} onPress={() => void keepWriting.run()}>
              {t('capture.keepWriting')}
            </Button>
          </View>
        )}
        {used >= LIMIT && <Hint role="status">{t('capture.full')}</Hint>}
        <Photos draft={draft} adding={adding} />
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
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  counter: { flexGrow: 1, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
