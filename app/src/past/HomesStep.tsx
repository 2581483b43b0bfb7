import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EarlierHomes } from '@/places/EarlierHomes';
import { usePlaces } from '@/places/usePlaces';
import { DraftNotice } from '@/ui/DraftNotice';
import { StepFrame, StepHeading, type StepProps } from './StepFrame';

export function HomesStep({ turnTo }: StepProps): ReactElement {
  const places = usePlaces();
  const { edit } = places;
  const scroller = useRef<ScrollView>(null);

  async function settle(): Promise<boolean> {
    const outcome = edit.isChanged ? await places.save() : 'saved';
    if (outcome === 'faulty') requestAnimationFrame(() => scroller.current?.scrollToEnd());
    return outcome === 'saved';
  }

  return (
    <StepFrame step="homes" isEmpty={edit.form.homes.length === 0} settle={settle} turnTo={turnTo}>
      {edit.isReady && (
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.page}>
          <StepHeading step="homes" />
          <DraftNotice edit={edit} />
          <EarlierHomes places={places} />
        </ScrollView>
      )}
    </StepFrame>
  );
}

const styles = StyleSheet.create({ page: { padding: 16, gap: 12 } });
