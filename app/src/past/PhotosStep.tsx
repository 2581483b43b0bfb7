import { memo, useEffect, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Day } from '@core/days';
import { LIMITS } from '@core/limits';
import type { Memory } from '@core/records';
import { useLatest } from '@/async/useLatest';
import { useScope } from '@/journal/scope';
import { confirmDay } from '@/memories/confirmDay';
import { byDayTaken, refusalOf } from '@/memories/picks';
import { usePicker } from '@/memories/usePicker';
import { DeniedNotice } from '@/permissions/DeniedNotice';
import { usePermission } from '@/permissions/usePermission';
import { useToday } from '@/platform/clock';
import type { PickedMedia } from '@/platform/library/mediaPicker';
import { releasePick } from '@/platform/library/pickedFile';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { formatDay } from '@/ui/dates';
import { ErrorText } from '@/ui/ErrorText';
import { Field } from '@/ui/Field';
import { PictureTile } from '@/ui/media/CardPictures';
import { confirm, notifyError } from '@/ui/messages';
import { Notice } from '@/ui/Notice';
import { RowGap, UNDER_HEADER } from '@/ui/RowGap';
import { placePhotos } from './placePhotos';
import { StepFrame, StepHeading, type StepProps } from './StepFrame';
import { UndatedPhoto } from './UndatedPhoto';
import { useLines } from './useLines';

const release = (picks: readonly PickedMedia[]): void =>
  picks.forEach(({ uri }) => releasePick(uri));

interface RowProps {
  memory: Memory;
  line: string;
  onType: (id: string, line: string) => void;
}

const DayRow = memo(function DayRow({ memory, line, onType }: RowProps): ReactElement {
  const [first, ...more] = memory.mediaRefs;
  return (
    <View style={styles.row}>
      {first && <PictureTile media={first} more={more.length} style={styles.picture} />}
      <Field
        label={formatDay(memory.date)}
        placeholder={t('past.photos.line')}
        value={line}
        maxLength={LIMITS.body}
        containerStyle={styles.fill}
        onChangeText={(typed) => onType(memory.id, typed)}
      />
    </View>
  );
});

export function PhotosStep({ since, turnTo }: StepProps & { since: string }): ReactElement {
  const scope = useScope();
  const today = useToday();
  const access = usePermission('photos');
  const { memories, lines, type, save } = useLines(since);
  const onType = useLatest(type);
  const [refusals, setRefusals] = useState<string[]>([]);
  const [undated, setUndated] = useState<PickedMedia[]>([]);
  const [asked] = undated;

  const picker = usePicker(async (picks) => {
    setRefusals(picks.flatMap((pick) => refusalOf(pick) ?? []));
    const usable = picks.filter((pick) => !refusalOf(pick));
    const days = byDayTaken(usable, today);
    const waiting = usable.filter(({ takenOn }) => !takenOn || !days.has(takenOn));
    setUndated((before) => [...before, ...waiting]);
    await placePhotos(scope, days).finally(() =>
      release(picks.filter((pick) => !waiting.includes(pick))),
    );
  });

  function drop(pick: PickedMedia): void {
    setUndated((before) => before.filter((other) => other !== pick));
    release([pick]);
  }

  async function place(pick: PickedMedia, day: Day): Promise<void> {
    if (!(await confirmDay(scope, day))) return;
    await placePhotos(scope, new Map([[day, [pick]]]));
    drop(pick);
  }

  async function settle(): Promise<boolean> {
    if (picker.busy) return false;
    await save();
    if (undated.length === 0) return true;
    const title = t('past.photos.stillUndated', { count: undated.length });
    return confirm({ title, action: t('past.photos.playWithout') });
  }

  const leave = useLatest(() => {
    release(undated);
    if (!scope.signal.aborted) save().catch(notifyError);
  });
  useEffect(() => leave, [leave]);

  return (
    <StepFrame step="photos" isEmpty={!memories?.length} settle={settle} turnTo={turnTo}>
      <FlatList
        data={memories}
        extraData={lines}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={styles.page}
        ItemSeparatorComponent={RowGap}
        ListHeaderComponentStyle={UNDER_HEADER}
        renderItem={({ item }) => (
          <DayRow memory={item} line={lines[item.id] ?? ''} onType={onType} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <StepHeading step="photos" />
            <Button
              mode="contained-tonal"
              icon="image-multiple-outline"
              loading={picker.busy}
              onPress={picker.pick}>
              {t('memories.pick')}
            </Button>
            {picker.resume && (
              <Notice
                icon="image-multiple-outline"
                text={t('memories.interrupted')}
                actions={[{ label: t('memories.addThem'), onPress: picker.resume }]}
              />
            )}
            {access === 'denied' && <DeniedNotice permission="photos" />}
            <ErrorText>{picker.error ?? refusals.join('\n')}</ErrorText>
            {asked && (
              <UndatedPhoto
                key={asked.uri}
                pick={asked}
                onPlace={(day) => place(asked, day)}
                onLeaveOut={() => drop(asked)}
              />
            )}
          </View>
        }
      />
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  page: { padding: 16 },
  header: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  picture: { width: 80, height: 80 },
  fill: { flex: 1 },
});
