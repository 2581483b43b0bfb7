import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Recap } from '@core/recap/recap';
import { Portrait } from '@/people/Portrait';
import { t } from '@/strings';
import { Hint } from '@/ui/Hint';
import { goTo } from '@/ui/navigation';
import { UserText } from '@/ui/UserText';
import { RecapCard } from './RecapCard';
import { describeCompany } from './recapWords';

const MOST_SHOWN = 12;

export function CompanyCard({ recap }: { recap: Recap }): ReactElement {
  return (
    <RecapCard title={t('summary.company')}>
      <UserText variant="bodyLarge">{describeCompany(recap)}</UserText>
      <View style={styles.people}>
        {recap.company.slice(0, MOST_SHOWN).map(({ person: { id, name, look }, days }) => (
          <Pressable
            key={id}
            role="button"
            style={({ pressed }) => [styles.person, pressed && styles.pressed]}
            onPress={() => goTo('PersonPage', { id })}>
            <Portrait look={look} points={1.5} />
            <View style={styles.words}>
              <UserText variant="titleSmall">{name}</UserText>
              {days > 0 && <Hint>{t('summary.days', { count: days })}</Hint>}
            </View>
          </Pressable>
        ))}
      </View>
    </RecapCard>
  );
}

const styles = StyleSheet.create({
  people: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  person: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexBasis: 140, gap: 8 },
  pressed: { opacity: 0.6 },
  words: { flexShrink: 1 },
});
