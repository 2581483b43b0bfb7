import { useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/strings';
import { IconAction } from '../IconAction';
import { useJournalTheme } from '../theme';
import { MediaPlaceholder } from './MediaPlaceholder';

/** Fills its parent, and opens whole when tapped. */
export function Photo({ uri }: { uri: string }): ReactElement {
  const { colors } = useJournalTheme();
  const { top } = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  const [failed, setFailed] = useState(false);
  if (failed) {
    return (
      <MediaPlaceholder
        icon="image-broken-variant"
        text={t('memories.media.unreadable.photo')}
        onPress={() => setFailed(false)}
      />
    );
  }
  // The disk cache would keep a copy of a photo after its memory is deleted.
  const image = {
    source: uri,
    cachePolicy: 'memory',
    accessibilityLabel: t('memories.media.photo'),
    style: styles.fill,
  } as const;
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('memories.media.openPhoto')}
        style={({ pressed }) => [styles.fill, pressed && styles.pressed]}
        onPress={() => setOpen(true)}>
        <Image {...image} contentFit="cover" onError={() => setFailed(true)} />
      </Pressable>
      {open && (
        <Modal animationType="fade" statusBarTranslucent onRequestClose={() => setOpen(false)}>
          <View style={[styles.fill, { backgroundColor: colors.sceneInk }]}>
            <Image {...image} contentFit="contain" />
            <IconAction
              icon="close"
              label={t('common.close')}
              iconColor={colors.onScene}
              containerColor={colors.sceneShade}
              style={[styles.close, { top: top + 8 }]}
              onPress={() => setOpen(false)}
            />
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pressed: { opacity: 0.7 },
  close: { position: 'absolute', left: 8 },
});
