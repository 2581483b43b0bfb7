import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lastSaveOf } from '@/capture/lastSave';
import { PromptCard } from '@/capture/PromptCard';
import { useScoped } from '@/journal/scope';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { goTo } from '@/ui/navigation';
import { After } from './After';
import { HomeNotices } from './HomeNotices';
import { JustSaved } from './JustSaved';
import { Offers } from './Offers';
import { OnThisDay } from './OnThisDay';
import { Progress } from './Progress';
import { UnsavedWork } from './UnsavedWork';

/** A launch, or a new memory's signpost, has its moment first. */
const OFFER_DELAY_MS = 400;

/** The top of Home. */
export function Today({ isResting }: { isResting: boolean }): ReactElement {
  // After a heavy memory, Home has nothing to celebrate or suggest.
  const isQuiet = useScoped(lastSaveOf, ({ memory, tone }) => memory !== null && tone === 'heavy');
  return (
    <View style={styles.column}>
      <HomeNotices />
      <PromptCard>
        <JustSaved />
      </PromptCard>
      <UnsavedWork />
      <Progress />
      <View style={styles.row}>
        <Button
          mode="outlined"
          icon="text-long"
          compact
          style={styles.grow}
          onPress={() => goTo('Write')}>
          {t('home.write')}
        </Button>
        <Button
          mode="outlined"
          icon="email-lock-outline"
          compact
          style={styles.grow}
          onPress={() => goTo('Capsule')}>
          {t('common.capsule')}
        </Button>
      </View>
      {!isResting && !isQuiet && (
        <After ms={OFFER_DELAY_MS}>
          <Offers />
        </After>
      )}
      <OnThisDay />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  grow: { flexGrow: 1 },
});
