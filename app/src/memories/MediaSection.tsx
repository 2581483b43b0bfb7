import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '@core/limits';
import { useLatest } from '@/async/useLatest';
import { DeniedNotice } from '@/permissions/DeniedNotice';
import { usePermission } from '@/permissions/usePermission';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Hint } from '@/ui/Hint';
import { Notice } from '@/ui/Notice';
import { Attachments } from './Attachments';
import { withoutMedia } from './form';
import type { Editor } from './useEditor';
import type { Library } from './useLibrary';

interface Props {
  editor: Editor;
  library: Library;
  onFilm: () => void;
}

export function MediaSection({ editor, library, onFilm }: Props): ReactElement {
  const { mediaRefs } = editor.draft.form;
  const access = usePermission('photos');
  const [asked, setAsked] = useState(false);
  const isFull = mediaRefs.length >= LIMITS.mediaPerMemory;
  const [unsaid, setUnsaid] = useState<string[]>([]);
  const remove = useLatest((id: string) => {
    const { form, base } = editor.latest();
    const removal = withoutMedia(form, base, id);
    editor.change(removal.form);
    if (removal.unsaid) setUnsaid([...unsaid, removal.unsaid]);
  });
  function keepWords(): void {
    editor.change({ body: [editor.latest().form.body, ...unsaid].join('\n\n').trim() });
    setUnsaid([]);
  }
  return (
    <>
      {unsaid.length > 0 && (
        <Notice
          icon="text-box-remove-outline"
          text={t('memories.unsaid')}
          actions={[{ label: t('memories.keepWords'), onPress: keepWords }]}
        />
      )}
      {mediaRefs.length > 0 && <Attachments refs={mediaRefs} onRemove={remove} />}
      {library.resume && (
        <Notice
          icon="image-multiple-outline"
          text={t('memories.interrupted')}
          actions={[{ label: t('memories.addThem'), onPress: library.resume }]}
        />
      )}
      <View style={styles.buttons}>
        <Button
          mode="outlined"
          icon="image-multiple-outline"
          compact
          loading={library.busy}
          disabled={isFull}
          style={styles.button}
          onPress={() => {
            setAsked(true);
            library.pick();
          }}>
          {t('memories.pick')}
        </Button>
        <Button
          mode="outlined"
          icon="video-outline"
          compact
          disabled={isFull || library.busy}
          style={styles.button}
          onPress={onFilm}>
          {t('memories.film')}
        </Button>
      </View>
      {isFull && <Hint>{t('memories.full', { limit: LIMITS.mediaPerMemory })}</Hint>}
      {asked && access === 'denied' && <DeniedNotice permission="photos" />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
