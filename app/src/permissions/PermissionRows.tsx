import type { ReactElement } from 'react';
import type { Permission } from '@/platform/permissions/permission';
import { permissions } from '@/platform/permissions/permissions';
import { t } from '@/strings';
import { notifyError } from '@/ui/messages';
import { OptionRow } from '@/ui/OptionRow';
import { SpeechLanguageRow } from './SpeechLanguageRow';
import { fixPermission, usePermission } from './usePermission';
import { canFixSpeech, fixSpeech, useSpeechSupport } from './useSpeechSupport';

const ICONS = {
  granted: 'check-circle-outline',
  limited: 'circle-half-full',
  ask: 'chevron-right',
  denied: 'alert-circle-outline',
  ready: 'check-circle-outline',
  needsMicrophone: 'chevron-right',
  downloadable: 'download',
  downloading: 'progress-download',
  absent: 'minus-circle-outline',
};

function PermissionRow({ permission }: { permission: Permission }): ReactElement {
  const state = usePermission(permission) ?? 'ask';
  return (
    <OptionRow
      title={t(`permissions.names.${permission}`)}
      description={`${t(`permissions.uses.${permission}`)} ${t(`permissions.states.${state}`)}`}
      icon={ICONS[state]}
      onPress={() => void fixPermission(permission).catch(notifyError)}
    />
  );
}

export function PermissionRows(): ReactElement {
  const speech = useSpeechSupport();
  return (
    <>
      {permissions.used.map((permission) => (
        <PermissionRow key={permission} permission={permission} />
      ))}
      <OptionRow
        title={t('permissions.names.speech')}
        description={speech && t(`permissions.speech.${speech}`)}
        icon={speech && ICONS[speech]}
        onPress={canFixSpeech(speech) ? () => void fixSpeech().catch(notifyError) : undefined}
      />
      <SpeechLanguageRow />
    </>
  );
}
