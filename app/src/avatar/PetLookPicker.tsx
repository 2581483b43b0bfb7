import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAT_SHAPES, COATS, DOG_SHAPES, type PetLook } from '@core/looks';
import { t } from '@/strings';
import { ChoiceGrid } from './ChoiceGrid';
import { petThumbnail } from './thumbnails';

interface Props {
  species: 'dog' | 'cat';
  look: PetLook;
  onChange: (look: PetLook) => void;
}

export function PetLookPicker({ species, look, onChange }: Props): ReactElement {
  return (
    <View style={styles.picker}>
      <ChoiceGrid<PetLook['shape']>
        title={t('avatar.parts.shape')}
        ids={species === 'dog' ? DOG_SHAPES : CAT_SHAPES}
        chosen={look.shape}
        nameOf={(id) => t(`avatar.shape.${id}`)}
        pictureOf={(shape) => petThumbnail({ ...look, shape })}
        onChoose={(shape) => onChange({ ...look, shape })}
        columns={3}
        captioned
      />
      <ChoiceGrid
        title={t('avatar.parts.coat')}
        ids={COATS}
        chosen={look.coat}
        nameOf={(id) => t(`avatar.coat.${id}`)}
        pictureOf={(coat) => petThumbnail({ ...look, coat })}
        onChoose={(coat) => onChange({ ...look, coat })}
        columns={4}
      />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: 12 } });
