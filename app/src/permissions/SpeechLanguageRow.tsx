import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { compareText } from '@core/memories';
import { partsOf } from '@core/speechLanguages';
import { useLoaded } from '@/async/useLoaded';
import { speechModels } from '@/platform/recording/speechModels';
import { chosenLanguage } from '@/platform/recording/speechSupport';
import { t } from '@/strings';
import en from '@/strings/en';
import { Button } from '@/ui/Button';
import { ChipChoice } from '@/ui/Chip';
import { describeError } from '@/ui/describeError';
import { ErrorText } from '@/ui/ErrorText';
import { Hint } from '@/ui/Hint';
import { notifyError } from '@/ui/messages';
import { OptionRow } from '@/ui/OptionRow';
import { Sheet } from '@/ui/Sheet';
import { speakIn, speechSetUp } from './useSpeechSupport';

const DEVICE = 'device';
/** A phone's engine has no `Intl.DisplayNames`. */
const NAMES: Record<string, string | undefined> = en.permissions.language.names;

function nameOf(tag: string): string {
  if (tag === DEVICE) return t('permissions.language.device');
  const { language, region } = partsOf(tag);
  const name = NAMES[language];
  if (!name) return tag;
  return region ? `${name} (${region})` : name;
}

function LanguageDialog({ onDone }: { onDone: () => void }): ReactElement {
  const { value, error } = useLoaded('languages', async () => {
    const [chosen, models] = await Promise.all([chosenLanguage(), speechModels()]);
    return {
      chosen: chosen ?? DEVICE,
      tags: models.map(({ tag }) => tag).sort((a, b) => compareText(nameOf(a), nameOf(b))),
      missing: models.filter(({ state }) => state !== 'installed').map(({ tag }) => tag),
    };
  });
  function choose(tag: string): void {
    speakIn(tag === DEVICE ? null : tag).catch(notifyError);
    onDone();
  }
  return (
    <Sheet
      title={t('permissions.language.title')}
      onDismiss={onDone}
      actions={<Button onPress={onDone}>{t('common.cancel')}</Button>}>
      <ErrorText>{error ? describeError(error) : null}</ErrorText>
      {value && (
        <>
          <Hint>{t(`permissions.language.${value.tags.length > 0 ? 'listed' : 'none'}`)}</Hint>
          {value.missing.length > 0 && <Hint>{t('permissions.language.download')}</Hint>}
          <ChipChoice
            label={t('permissions.language.title')}
            ids={[DEVICE, ...value.tags]}
            chosen={value.chosen}
            nameOf={nameOf}
            iconOf={(tag) => (value.missing.includes(tag) ? 'download' : undefined)}
            onChoose={choose}
          />
        </>
      )}
    </Sheet>
  );
}

export function SpeechLanguageRow(): ReactElement {
  const language = useStore(speechSetUp, (setUp) => setUp?.language);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <OptionRow
        title={t('permissions.language.title')}
        description={language ? nameOf(language) : t('permissions.language.choose')}
        icon="translate"
        onPress={() => setChoosing(true)}
      />
      {choosing && <LanguageDialog onDone={() => setChoosing(false)} />}
    </>
  );
}
