import { useMemo, useState, type ReactElement } from 'react';
import { DatePickerModal } from 'react-native-paper-dates';
import { localDay, localInstant, yearOf, type Day } from '@core/days';
import { readRoughDay } from '@core/typedTime';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Field } from './Field';
import { IconAction } from './IconAction';
import { PICKER_LOCALE } from './pickerLocale';

interface Props {
  label: string;
  /** The text as typed, so that a draft keeps it. `readTypedDay` turns it into a day. */
  value: string;
  onChange: (text: string) => void;
  error?: string | null;
  earliest?: Day;
  latest?: Day;
}

const YEARS_EITHER_WAY = 110;
/** Noon exists on every day, whereas a clock change can skip midnight. */
const noonOf = (day: Day): Date => localInstant(day, 12);

/** A date that can be typed or picked from a calendar. */
export function DayField({ label, value, onChange, error, earliest, latest }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const today = useToday();
  const typed = readRoughDay(value, 'first', today) ?? earliest ?? today;
  const day = earliest && typed < earliest ? earliest : latest && typed > latest ? latest : typed;
  const opening = useMemo(() => noonOf(day), [day]);
  return (
    <>
      <Field
        label={label}
        value={value}
        error={error}
        placeholder={t('common.dayFormat')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        beside={
          <IconAction
            icon="calendar"
            label={t('common.openCalendar')}
            onPress={() => setPicking(true)}
          />
        }
        onChangeText={onChange}
      />
      {picking && (
        <DatePickerModal
          visible
          mode="single"
          locale={PICKER_LOCALE}
          label={label}
          saveLabel={t('common.ok')}
          allowEditing={false}
          date={opening}
          startYear={Math.min(
            yearOf(day),
            yearOf(earliest ?? today) - (earliest ? 0 : YEARS_EITHER_WAY),
          )}
          endYear={Math.max(yearOf(day), yearOf(latest ?? today) + (latest ? 0 : YEARS_EITHER_WAY))}
          validRange={{
            startDate: earliest ? localInstant(earliest) : undefined,
            endDate: latest ? localInstant(latest, 23, 59) : undefined,
          }}
          onDismiss={() => setPicking(false)}
          onConfirm={({ date }) => {
            setPicking(false);
            // With no day picked, a typed year or month stays as it is.
            if (date && (date !== opening || day !== readRoughDay(value, 'first', today)))
              onChange(localDay(date));
          }}
        />
      )}
    </>
  );
}
