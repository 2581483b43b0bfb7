import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '@/strings';
import { Hint } from '@/ui/Hint';
import { Picture } from '@/world/render/Picture';
import { nearestScale } from '@/world/render/scale';
import { drawAward, isRank, type AwardId } from './medals';

interface Props {
  id: AwardId;
  isEarned: boolean;
}

export const nameOf = (id: AwardId): string =>
  isRank(id) ? t(`common.ranks.${id}`) : t(`achievements.badge.${id}.name`);

export function Award({ id, isEarned }: Props): ReactElement {
  const pixels = useMemo(() => drawAward(id, isEarned), [id, isEarned]);
  return <Picture pixels={pixels} scale={nearestScale(2)} />;
}

export function AwardRow({ description, ...award }: Props & { description: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Award {...award} />
      <View style={styles.words}>
        <Text variant="bodyLarge">{nameOf(award.id)}</Text>
        <Hint>{description}</Hint>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  words: { flex: 1 },
});
