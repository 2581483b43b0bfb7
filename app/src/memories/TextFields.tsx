import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { DayField } from '@/ui/DayField';
import { Field } from '@/ui/Field';
import type { FormErrors } from './form';
import type { Editor } from './useEditor';

interface Props {
  editor: Editor;
  errors: FormErrors;
}

export function TextFields({ editor: { draft, change }, errors }: Props): ReactElement {
  const { base, form } = draft;
  const today = useToday();
  const hasSpeech = base.transcript !== null || base.mediaRefs.some(({ type }) => type !== 'photo');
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
      <Field
        label={t('memories.body')}
        multiline
        value={form.body}
        error={errors.body}
        contentStyle={hasSpeech ? styles.short : styles.long}
        onChangeText={(body) => change({ body })}
      />
      {hasSpeech && (
        <Field
          label={t('memories.transcript')}
          multiline
          value={form.transcript ?? ''}
          error={errors.transcript}
          contentStyle={styles.short}
          onChangeText={(words) => change({ transcript: words || (base.transcript && '') })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ long: { minHeight: 190 }, short: { minHeight: 120 } });
