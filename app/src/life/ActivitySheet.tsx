import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Hint } from '@/ui/Hint';
import { goTo } from '@/ui/navigation';
import { Sheet } from '@/ui/Sheet';
import { useJournalTheme } from '@/ui/theme';
import { ACTIVITIES, canDo } from '@/world/activities/catalogue';
import { ACTIVITY_NAMES, type ActivityName, type Role } from '@/world/chapter/plan';

const ICONS: Record<ActivityName, string> = {
  picnic: 'basket',
  danceParty: 'music',
  groupPhoto: 'camera',
  highFives: 'hand-back-right',
  theWave: 'waves',
  congaLine: 'human-queue',
  tag: 'run-fast',
  fetch: 'tennis-ball',
  butterflies: 'butterfly',
  campfireNap: 'campfire',
};

interface Props {
  company: readonly Role[];
  onStart: (activity: ActivityName) => void;
  onDismiss: () => void;
}

export function ActivitySheet({ company, onStart, onDismiss }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const possible = ACTIVITY_NAMES.filter((activity) => canDo(activity, company));
  const others = ACTIVITY_NAMES.filter((activity) => !possible.includes(activity));
  const addSomeone = (): void => {
    onDismiss();
    goTo('Person');
  };
  return (
    <Sheet
      title={t('life.activities')}
      onDismiss={onDismiss}
      actions={
        <>
          {others.length > 0 && <Button onPress={addSomeone}>{t('life.addSomeone')}</Button>}
          <Button onPress={onDismiss}>{t('common.close')}</Button>
        </>
      }>
      <View>
        {[...possible, ...others].map((activity) => {
          const disabled = others.includes(activity);
          return (
            <Pressable
              key={activity}
              role="button"
              disabled={disabled}
              style={({ pressed }) => [
                styles.row,
                pressed && { backgroundColor: colors.primaryContainer },
              ]}
              onPress={() => onStart(activity)}>
              <Icon
                source={ICONS[activity]}
                size={24}
                color={disabled ? colors.outline : colors.primary}
              />
              <View style={styles.words}>
                <Text variant="bodyLarge" style={disabled && { color: colors.onSurfaceVariant }}>
                  {t(`life.activity.${activity}`)}
                </Text>
                {disabled && (
                  <Hint variant="bodySmall">{t(`life.needs.${ACTIVITIES[activity].needs}`)}</Hint>
                )}
              </View>
            </Pressable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: 48,
    paddingVertical: 4,
    paddingHorizontal: 8,
    borderRadius: 12,
  },
  words: { flex: 1 },
});
