import type { ReactElement } from 'react';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { Paywall } from './Paywall';

export function PlanScreen(): ReactElement {
  return (
    <Screen title={t('plan.title')} leave="close" scroll>
      <Paywall />
      <Button onPress={goBack}>{t('plan.dismiss')}</Button>
    </Screen>
  );
}
