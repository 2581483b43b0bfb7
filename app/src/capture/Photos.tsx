import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScope } from '@/journal/scope';
import { DeniedNotice } from '@/permissions/DeniedNotice';
import { t } from '@/strings';
import { ErrorText } from '@/ui/ErrorText';
import { IconAction } from '@/ui/IconAction';
import { PictureTile } from '@/ui/media/CardPictures';
import { useJournalTheme } from '@/ui/theme';
import { changeDraft } from './captureDrafts';
import type { CaptureDraft } from './draft';
import type { PhotoAdding } from './usePhotos';

export function PhotoButtons({ adding }: { adding: PhotoAdding }): ReactElement {
  const { colors } = useJournalTheme();
  const look = { iconColor: colors.primary, disabled: adding.busy };
  return (
    <View style={styles.buttons}>
      <IconAction
        {...look}
        icon="camera-outline"
        label={t('capture.takePhoto')}
        onPress={adding.take}
      />
      <IconAction
        {...look}
        icon="image-outline"
        label={t('capture.addPhoto')}
        onPress={adding.pick}
      />
    </View>
  );
}

/** The photos of a capture, and why any could not be added. */
export function Photos({
  draft,
  adding,
}: {
  draft: CaptureDraft;
  adding: PhotoAdding;
}): ReactElement {
  const scope = useScope();
  const { colors } = useJournalTheme();
  const { photos } = draft;
  return (
    <>
      {photos.length > 0 && (
        <View style={styles.row}>
          {photos.map((photo, at) => (
            <View key={photo.id}>
              <PictureTile media={photo} style={styles.photo} />
              <IconAction
                icon="close"
                size={20}
                label={t('memories.remove.photo', { number: at + 1 })}
                iconColor={colors.onScene}
                containerColor={colors.sceneShade}
                style={styles.remove}
                onPress={() =>
                  void changeDraft(scope, draft, { photos: photos.filter((one) => one !== photo) })
                }
              />
            </View>
          ))}
        </View>
      )}
      {adding.refused && <DeniedNotice permission={adding.refused} />}
      <ErrorText>{adding.error}</ErrorText>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  photo: { width: 112, height: 112 },
  remove: { position: 'absolute', top: 2, right: 2, width: 44, height: 44 },
});
