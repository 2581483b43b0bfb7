import { NewerFormatError } from '@core/lineFile';
import { isDiskFull } from '@/platform/log';
import { ServerFailure } from '@/platform/server/failure';
import { t } from '@/strings';

/** Why something failed, in words for the user. */
export function describeError(error: unknown): string {
  if (error instanceof ServerFailure) return t(`common.failure.${error.kind}`);
  if (error instanceof NewerFormatError) return t('common.newerFormat');
  if (isDiskFull(error)) return t('common.diskFull');
  return t('common.unexpected', { cause: error instanceof Error ? error.message : String(error) });
}
