import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';
import { type Day } from '@core/days';
import { readTypedDay } from '@core/dayInput';
import { useToday } from '@/platform/clock';
import type { PickedMedia } from '@/platform/library/mediaPicker';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { DayField } from '@/ui/DayField';
import { Hint } from '@/ui/Hint';
import { useJournalTheme } from '@/ui/theme';
import { useAction } from '@/ui/useAction';

interface Props {
  pick: PickedMedia;
  onPlace: (day: Day) => Promise<void>;
  onLeaveOut: () => void;
}

/** A photo whose file has no date. The day is asked for, never guessed. */
export function UndatedPhoto({ pick, onPlace, onLeaveOut }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const today = useToday();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const day = readTypedDay(typed);
  const fault = !day ? t('common.badDay') : day > today ? t('people.fault.future') : null;
  const place = useAction(async () => (day && !fault ? onPlace(day) : setTried(true)));
  return (
    <View testID="undated" style={[styles.card, { backgroundColor: colors.amberTint }]}>
      <View style={styles.row}>
        {pick.type === 'photo' && (
          <Image alt="" source={pick.uri} cachePolicy="memory" style={styles.picture} />
        )}
        <Hint style={styles.fill}>{t('past.photos.undated', { name: pick.name })}</Hint>
      </View>
      <DayField
        label={t('past.photos.takenOn')}
        value={typed}
        error={place.error ?? (tried ? fault : null)}
        latest={today}
        onChange={setTyped}
      />
      <View style={styles.actions}>
        <Button textColor={colors.secondary} onPress={onLeaveOut}>
          {t('past.photos.leaveOut')}
        </Button>
        <Button textColor={colors.secondary} onPress={() => void place.run()}>
          {t('past.photos.place')}
        </Button>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, paddingBottom: 4, gap: 8, borderRadius: 16 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  picture: { width: 76, height: 76, borderRadius: 12 },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
