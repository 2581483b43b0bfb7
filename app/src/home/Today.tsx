import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PromptCard } from '@/capture/PromptCard';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { goTo } from '@/ui/navigation';
import { HomeNotices } from './HomeNotices';
import { Offers } from './Offers';
import { OnThisDay } from './OnThisDay';
import { Progress } from './Progress';

/** The top of Home. */
export function Today(): ReactElement {
  return (
    <View style={styles.column}>
      <HomeNotices />
      <PromptCard />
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
      <Offers />
      <OnThisDay />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  grow: { flexGrow: 1 },
});
