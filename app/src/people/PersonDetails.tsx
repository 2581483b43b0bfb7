import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { PersonFaults } from '@core/people';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { DayField } from '@/ui/DayField';
import { Field } from '@/ui/Field';
import { Hint } from '@/ui/Hint';
import { OptionRow } from '@/ui/OptionRow';
import { useJournalTheme } from '@/ui/theme';
import { KINDS, type PersonDraft } from './personDraft';

interface Props {
  draft: PersonDraft;
  faults: PersonFaults;
  onChange: (change: Partial<PersonDraft>) => void;
}

export function PersonDetails({ draft, faults, onChange }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const today = useToday();
  const errorAt = (part: keyof PersonFaults): string | undefined =>
    faults[part] && t(`people.fault.${faults[part]}`);
  return (
    <>
      <Field
        label={t('people.name')}
        value={draft.name}
        error={errorAt('name')}
        autoCapitalize="words"
        autoComplete="off"
        onChangeText={(name) => onChange({ name })}
      />
      <View role="radiogroup" aria-label={t('people.kind')} style={styles.kinds}>
        {KINDS.map((kind) => (
          <Pressable
            key={kind}
            role="radio"
            aria-checked={kind === draft.kind}
            style={({ pressed }) => [
              styles.kind,
              { borderColor: kind === draft.kind ? colors.primary : colors.outline },
              (pressed || kind === draft.kind) && { backgroundColor: colors.primaryContainer },
            ]}
            onPress={() => onChange({ kind })}>
            <Text variant="labelLarge">{t(`people.kinds.${kind}`)}</Text>
          </Pressable>
        ))}
      </View>
      <View>
        <DayField
          label={t('people.start')}
          value={draft.start}
          error={errorAt('start')}
          latest={today}
          onChange={(start) => onChange({ start })}
        />
        <Hint variant="bodySmall" style={styles.hint}>
          {t('people.startHint')}
        </Hint>
      </View>
      <View style={styles.fullWidth}>
        <OptionRow
          title={t('people.ended')}
          description={t('people.endedHint')}
          on={draft.ended}
          onPress={() => onChange({ ended: !draft.ended })}
        />
      </View>
      {draft.ended && (
        <DayField
          label={t('people.end')}
          value={draft.end}
          error={errorAt('end')}
          latest={today}
          onChange={(end) => onChange({ end })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  kind: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: 44,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hint: { marginTop: 4 },
  fullWidth: { marginHorizontal: -16, marginVertical: -8 },
});
