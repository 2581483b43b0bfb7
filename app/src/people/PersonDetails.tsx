import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPet } from '@core/chapters';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { DayField } from '@/ui/DayField';
import { Field } from '@/ui/Field';
import { Hint } from '@/ui/Hint';
import { OptionRow } from '@/ui/OptionRow';
import { YearField } from '@/ui/YearField';
import type { PersonEditor } from './usePersonEditor';

/** What may be said of someone beyond the basics. */
export function PersonDetails({
  editor: { form, change, errorAt },
}: {
  editor: PersonEditor;
}): ReactElement {
  const today = useToday();
  return (
    <>
      <View style={styles.fullWidth}>
        <OptionRow
          title={t('people.ended')}
          description={t('people.endedHint')}
          on={form.ended}
          onPress={() => change({ ended: !form.ended })}
        />
      </View>
      {form.ended && (
        <>
          <DayField
            label={t('people.end')}
            value={form.end}
            error={errorAt('end')}
            latest={today}
            onChange={(end) => change({ end })}
          />
          <View style={styles.fullWidth}>
            <OptionRow
              title={t('people.inMemory')}
              description={t('people.inMemoryHint')}
              on={form.inMemory}
              onPress={() => change({ inMemory: !form.inMemory })}
            />
          </View>
        </>
      )}
      <View style={styles.hinted}>
        <Field
          label={t('people.otherNames')}
          value={form.otherNames}
          error={errorAt('otherNames')}
          autoCapitalize="words"
          autoComplete="off"
          onChangeText={(otherNames) => change({ otherNames })}
        />
        <Hint variant="bodySmall">{t('people.otherNamesHint')}</Hint>
      </View>
      {(!isPet(form) || form.born !== '') && (
        <View style={styles.hinted}>
          <YearField
            label={t('people.born')}
            value={form.born}
            saveTried
            error={errorAt('born')}
            onChangeText={(born) => change({ born })}
          />
          <Hint variant="bodySmall">{t('people.bornHint')}</Hint>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hinted: { gap: 4 },
  fullWidth: { marginHorizontal: -16, marginVertical: -8 },
});
