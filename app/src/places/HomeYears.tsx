import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isInDoubt } from '@core/homes';
import { t } from '@/strings';
import { Hint } from '@/ui/Hint';
import { Notice } from '@/ui/Notice';
import { YearField } from '@/ui/YearField';
import { readDraft, type HomeDraft } from './placesForm';
import type { Places } from './usePlaces';

interface Props {
  home: HomeDraft;
  places: Places;
  onChange: (home: HomeDraft) => void;
}

export function HomeYears({ home, places, onChange }: Props): ReactElement {
  const { range, saveTried, edit } = places;
  const { residence, problems } = readDraft(home, range);
  const isElsewhere = residence && home.place !== edit.form.currentPlace;
  const staysCurrent = edit.form.currentPlace === places.saved.currentPlace;
  return (
    <>
      <View style={styles.years}>
        {(['start', 'end'] as const).map((field) => (
          <YearField
            key={field}
            label={t(`places.${field}Year`)}
            value={home[field]}
            saveTried={saveTried}
            error={problems[field] && t(`common.yearProblems.${problems[field]}`, { ...range })}
            containerStyle={styles.year}
            onChangeText={(typed) => onChange({ ...home, [field]: typed, confirmed: true })}
          />
        ))}
      </View>
      {home.end === '' && (
        <Hint variant="bodySmall">
          {t(isElsewhere && staysCurrent ? 'places.becomesCurrent' : 'places.stillHere')}
        </Hint>
      )}
      {residence && isInDoubt(places, residence) && (
        <Notice
          icon="help-circle-outline"
          text={t('places.inDoubt')}
          actions={[
            { label: t('places.confirm'), onPress: () => onChange({ ...home, confirmed: true }) },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ years: { flexDirection: 'row', gap: 12 }, year: { flex: 1 } });
