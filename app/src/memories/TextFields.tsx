import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { DayField } from '@/ui/DayField';
import { Field } from '@/ui/Field';
import { IconAction } from '@/ui/IconAction';
import { UserText } from '@/ui/UserText';
import { clipsIn, type FormErrors } from './form';
import type { Editor } from './useEditor';

interface Props {
  editor: Editor;
  errors: FormErrors;
  /** Begins with the cursor at the end of the text. */
  goesOn: boolean;
}

export function TextFields({ editor: { draft, change }, errors, goesOn }: Props): ReactElement {
  const { base, form } = draft;
  const today = useToday();
  const hasSpeech =
    form.transcript !== null || (clipsIn(base).length > 0 && clipsIn(form).length > 0);
  const [cursor, setCursor] = useState(
    goesOn ? { start: form.body.length, end: form.body.length } : undefined,
  );
  return (
    <>
      <DayField
        label={t('memories.date')}
        value={form.date}
        error={errors.date}
        latest={today}
        onChange={(date) => change({ date })}
      />
      <Field
        label={t('memories.title')}
        value={form.title}
        error={errors.title}
        onChangeText={(title) => change({ title })}
      />
      {form.question ? (
        <View style={styles.question}>
          <UserText variant="titleMedium" style={styles.fill}>
            {form.question}
          </UserText>
          <IconAction
            icon="close"
            label={t('memories.labels.removeQuestion')}
            onPress={() => change({ question: null })}
          />
        </View>
      ) : null}
      <Field
        label={t('memories.body')}
        autoFocus={goesOn}
        selection={cursor}
        onSelectionChange={() => setCursor(undefined)}
        multiline
        value={form.body}
        error={errors.body}
        contentStyle={hasSpeech ? styles.short : styles.long}
        onChangeText={(body) => {
          setCursor(undefined);
          change({ body });
        }}
      />
      {hasSpeech && (
        <Field
          label={t('memories.transcript')}
          multiline
          value={form.transcript ?? ''}
          error={errors.transcript}
          contentStyle={styles.short}
          onChangeText={(words) =>
            change({ transcript: words || (base.transcript === null ? null : '') })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  long: { minHeight: 190 },
  short: { minHeight: 120 },
  question: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
