import { useState, type ReactElement } from 'react';
import type { Look } from '@core/looks';
import { t } from '@/strings';
import { TopTabs } from '@/ui/TopTabs';
import { ChoicePage } from './ChoicePage';
import { LOOK_TABS, PartChoices, type LookTab } from './PartChoices';

const TABS = LOOK_TABS.map((key) => ({ key, label: t(`avatar.tabs.${key}`) }));

interface Props {
  look: Look;
  onChange: (look: Look) => void;
}

/** A tab for each part of a person. It fills its parent, which needs a height. */
export function LookPicker({ look, onChange }: Props): ReactElement {
  const [tab, setTab] = useState<LookTab>('body');
  return (
    <TopTabs scrollable tabs={TABS} selected={tab} onSelect={setTab}>
      <ChoicePage>
        <PartChoices tab={tab} look={look} onChange={onChange} />
      </ChoicePage>
    </TopTabs>
  );
}
