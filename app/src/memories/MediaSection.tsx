import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '@core/limits';
import { DeniedNotice } from '@/permissions/DeniedNotice';
import { usePermission } from '@/permissions/usePermission';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { Hint } from '@/ui/Hint';
import { Notice } from '@/ui/Notice';
import { Attachments } from './Attachments';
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
  return (
    <>
      {mediaRefs.length > 0 && <Attachments refs={mediaRefs} onChange={editor.change} />}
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
      <ErrorText>{library.error}</ErrorText>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
