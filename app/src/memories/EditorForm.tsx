import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { readTypedDay } from '@core/dayInput';
import type { MediaRef } from '@core/records';
import { useLatest } from '@/async/useLatest';
import { useScope } from '@/journal/scope';
import { useToday } from '@/platform/clock';
import { haptics } from '@/platform/display/haptics';
import { logged } from '@/platform/log';
import { queueTranscription } from '@/recording/transcription/queue';
import { VideoRecorder } from '@/recording/VideoRecorder';
import { SongField } from '@/songs/SongField';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { confirm, inform, notify, notifyError } from '@/ui/messages';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';
import { confirmDay } from './confirmDay';
import { isChanged, type Opened } from './editorDrafts';
import { clipsIn, errorsIn } from './form';
import { MediaSection } from './MediaSection';
import { saveDraft } from './saveDraft';
import { showSaved } from './showSaved';
import { TextFields } from './TextFields';
import { useEditor } from './useEditor';
import { useLibrary } from './useLibrary';

interface Props {
  opened: Opened;
  /** The user was in the middle of this text. */
  goesOn: boolean;
  /** Opens the editor afresh. */
  onDiscarded: () => void;
}

export function EditorForm({ opened, goesOn, onDiscarded }: Props): ReactElement {
  const scope = useScope();
  const today = useToday();
  const editor = useEditor(opened.draft);
  const library = useLibrary(editor, goBack);
  const scroller = useRef<ScrollView>(null);
  const [checked, setChecked] = useState(false);
  const [filming, setFilming] = useState(false);
  const { memoryId, base, form } = editor.draft;

  const saving = useAction(async (thenShare: boolean) => {
    const draft = editor.latest();
    if (editor.isClosed()) return;
    setChecked(true);
    scroller.current?.scrollTo({ y: 0, animated: false });
    if (Object.keys(errorsIn(draft.form, base, today)).length > 0) return;
    const day = readTypedDay(draft.form.date)!;
    if (!(memoryId && day === base.date) && !(await confirmDay(scope, day))) return;
    // Should the draft outlive this Save, it must be known for what was saved.
    await editor.flush({ saving: true });
    const id = memoryId && !isChanged(draft) ? memoryId : await saveDraft(scope.journal, draft);
    // A draft that cannot be erased only saves the same memory again.
    await editor.close().catch(logged('erase a draft'));
    const gained = draft.form.mediaRefs.filter(
      (ref) => ref.type === 'video' && !base.mediaRefs.some((old) => old.id === ref.id),
    );
    const clipIds = gained.map((ref) => ref.id);
    const lostWords = base.transcript !== null && draft.form.transcript === null;
    if (clipIds.length > 0 || (lostWords && clipsIn(draft.form).length > 0))
      await queueTranscription(scope, id, clipIds).catch(notifyError);
    haptics.success();
    Keyboard.dismiss();
    showSaved(id, thenShare);
    notify(t('memories.saved'));
  });

  async function discard(): Promise<void> {
    const sure = await confirm({
      title: t('memories.draft.discardTitle'),
      message: t(memoryId ? 'memories.draft.discardEdit' : 'memories.draft.discardNew'),
      action: t('memories.draft.discard'),
      destructive: true,
    });
    if (sure) await editor.close().then(onDiscarded, notifyError);
  }

  const leave = useLatest(() => {
    if (scope.signal.aborted || editor.isClosed() || !isChanged(editor.latest())) return;
    void editor.flush().then((isKept) => {
      if (scope.signal.aborted) return;
      if (isKept) return notify(t('memories.draft.kept'));
      return inform(t('memories.draft.notKeptTitle'), t('memories.draft.notKeptLeft'));
    });
  });
  useEffect(() => () => leave(), [leave]);

  if (filming) {
    const keepClip = (ref: MediaRef): void => {
      void editor.adopt(ref).then(() => setFilming(false));
    };
    return (
      <Screen title={t('memories.film')} leave="close" scroll onLeave={() => setFilming(false)}>
        <VideoRecorder onRecorded={keepClip} />
      </Screen>
    );
  }
  const busy = saving.busy || library.busy;
  const trouble =
    saving.error ?? library.error ?? (editor.isKept ? null : t('memories.draft.notKept'));
  return (
    <Screen
      title={t(memoryId ? 'memories.editing' : 'memories.writing')}
      actions={
        <Button
          mode="contained"
          disabled={library.busy}
          loading={saving.busy}
          onPress={() => void saving.run(false)}>
          {t('common.save')}
        </Button>
      }>
      {trouble && (
        <View style={styles.trouble}>
          <ErrorText>{trouble}</ErrorText>
        </View>
      )}
      {library.refusals.length > 0 && (
        <ScrollView style={styles.refusals} contentContainerStyle={styles.trouble}>
          <Notice
            icon="alert-outline"
            text={library.refusals.join('\n')}
            actions={[{ label: t('common.ok'), onPress: library.clearRefusals }]}
          />
        </ScrollView>
      )}
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.column}>
        {opened.restored && (
          <Notice
            icon="history"
            text={t('memories.draft.restored')}
            actions={[{ label: t('memories.draft.discard'), onPress: () => void discard() }]}
          />
        )}
        <TextFields
          editor={editor}
          goesOn={goesOn}
          errors={checked ? errorsIn(form, base, today) : {}}
        />
        {library.dateNote && <Notice icon="calendar" text={library.dateNote} />}
        <MediaSection editor={editor} library={library} onFilm={() => setFilming(true)} />
        <SongField songId={form.songId} onChange={(songId) => editor.change({ songId })} />
        <Button icon="share-variant-outline" disabled={busy} onPress={() => void saving.run(true)}>
          {t('memories.saveAndShare')}
        </Button>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { padding: 16, gap: 16 },
  trouble: { paddingHorizontal: 16, paddingVertical: 8 },
  refusals: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
});
