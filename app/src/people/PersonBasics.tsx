import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { ChipChoice } from '@/ui/Chip';
import { DayField } from '@/ui/DayField';
import { Field } from '@/ui/Field';
import { Hint } from '@/ui/Hint';
import { KINDS } from './personForm';
import type { PersonEditor } from './usePersonEditor';

/** All that someone needs to walk in a chapter: a name, who they are, and since when. */
export function PersonBasics({
  editor: { form, change, errorAt },
}: {
  editor: PersonEditor;
}): ReactElement {
  const today = useToday();
  return (
    <>
      <Field
        label={t('people.name')}
        value={form.name}
        error={errorAt('name')}
        autoCapitalize="words"
        autoComplete="off"
        onChangeText={(name) => change({ name })}
      />
      <ChipChoice
        label={t('people.kind')}
        ids={KINDS}
        chosen={form.kind}
        nameOf={(kind) => t(`people.kinds.${kind}`)}
        onChoose={(kind) => change({ kind })}
      />
      <View style={styles.hinted}>
        <DayField
          label={t('people.start')}
          value={form.start}
          error={errorAt('start')}
          latest={today}
          onChange={(start) => change({ start })}
        />
        <Hint variant="bodySmall">{t('people.startHint')}</Hint>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ hinted: { gap: 4 } });
