import { NewerFormatError } from '@core/lineFile';
import { isDiskFull } from '@/platform/log';
import { ServerFailure } from '@/platform/server/failure';
import { t } from '@/strings';

/** Rounded up, so that a try at that time is not refused again. */
function describeWait(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  if (minutes < 120) return t('common.waitMinutes', { count: minutes });
  return t('common.waitHours', { count: Math.ceil(minutes / 60) });
}

/** Why something failed, in words for the user. */
export function describeError(error: unknown): string {
  if (error instanceof ServerFailure && error.kind === 'tooMany' && error.waitSeconds)
    return describeWait(error.waitSeconds);
  if (error instanceof ServerFailure) return t(`common.failure.${error.kind}`);
  if (error instanceof NewerFormatError) return t('common.newerFormat');
  if (isDiskFull(error)) return t('common.diskFull');
  return t('common.unexpected', { cause: error instanceof Error ? error.message : String(error) });
}
