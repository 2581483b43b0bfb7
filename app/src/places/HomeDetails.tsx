import type { ReactElement } from 'react';
import { LIMITS } from '@core/limits';
import { hemisphereOfZone } from '@core/seasons';
import { t } from '@/strings';
import { ChipChoice } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { deviceZone } from '@/world/sky/deviceZone';
import type { Details } from './placesForm';

const HEMISPHERES = ['north', 'south'] as const;

interface Props {
  label: string;
  details: Details;
  onChange: (details: Details) => void;
}

/** What a home is called, and which way round its seasons go. */
export function HomeDetails({
  label,
  details: { name, hemisphere },
  onChange,
}: Props): ReactElement {
  return (
    <>
      <Field
        label={label}
        value={name}
        placeholder={t('places.nameExample')}
        maxLength={LIMITS.name}
        autoCapitalize="words"
        autoComplete="off"
        onChangeText={(typed) => onChange({ name: typed, hemisphere })}
      />
      <ChipChoice
        label={t('places.hemisphere')}
        ids={HEMISPHERES}
        chosen={hemisphere ?? hemisphereOfZone(deviceZone())}
        nameOf={(id) => t(`places.hemispheres.${id}`)}
        onChoose={(id) => onChange({ name, hemisphere: id })}
      />
    </>
  );
}
