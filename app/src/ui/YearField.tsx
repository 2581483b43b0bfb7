import type { ComponentProps, ReactElement } from 'react';
import { Field } from './Field';

const YEAR_DIGITS = 4;

type Props = ComponentProps<typeof Field> & {
  value: string;
  /** Until Save has been tried, a half-typed year is not an error. */
  saveTried: boolean;
};

export function YearField({ saveTried, error, ...rest }: Props): ReactElement {
  const isDone = saveTried || rest.value.length >= YEAR_DIGITS;
  return <Field inputMode="numeric" maxLength={12} error={isDone ? error : null} {...rest} />;
}
