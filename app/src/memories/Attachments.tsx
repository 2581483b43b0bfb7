import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MediaRef } from '@core/records';
import { locateMedia } from '@/journal/locateMedia';
import { useScope } from '@/journal/scope';
import { t } from '@/strings';
import { IconAction } from '@/ui/IconAction';
import { MediaTile } from '@/ui/media/MediaTile';
import { useJournalTheme } from '@/ui/theme';

interface Props {
  refs: readonly MediaRef[];
  onRemove: (id: string) => void;
}

export const Attachments = memo(function Attachments({ refs, onRemove }: Props): ReactElement {
  const scope = useScope();
  const { colors } = useJournalTheme();
  const firstVideo = refs.find(({ type }) => type === 'video');
  return (
    <View style={styles.grid}>
      {refs.map((ref, at) => {
        const remove = {
          icon: 'close',
          label: t(`memories.remove.${ref.type}`, { number: at + 1 }),
          onPress: () => onRemove(ref.id),
        };
        const tile = (
          <MediaTile
            item={ref}
            locate={(own) => locateMedia(scope, own)}
            load={ref === firstVideo ? 'now' : 'tap'}
          />
        );
        return ref.type === 'audio' ? (
          <View key={ref.id} style={styles.row}>
            <View style={styles.fill}>{tile}</View>
            <IconAction {...remove} />
          </View>
        ) : (
          <View key={ref.id} style={styles.cell}>
            {tile}
            <IconAction
              {...remove}
              iconColor={colors.onScene}
              containerColor={colors.sceneShade}
              style={styles.remove}
            />
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', padding: 4 },
  cell: { width: '50%', padding: 4 },
  fill: { flex: 1 },
  remove: { position: 'absolute', top: 8, right: 8, width: 44, height: 44 },
});
