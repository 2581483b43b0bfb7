import { NewerFormatError } from '@core/lineFile';
import { ServerFailure } from '@/platform/server/failure';
import { t } from '@/strings';

/** How browsers, Android and iOS each say that the disk is full. */
const DISK_FULL = /QuotaExceeded|ENOSPC|No space left|(enough|out of) space/i;

/** Why something failed, in words for the user. */
export function describeError(error: unknown): string {
  if (error instanceof ServerFailure) return t(`common.failure.${error.kind}`);
  if (error instanceof NewerFormatError) return t('common.newerFormat');
  if (DISK_FULL.test(String(error))) return t('common.diskFull');
  return t('common.unexpected', { cause: error instanceof Error ? error.message : String(error) });
}
