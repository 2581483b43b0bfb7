import type { DiaryFault } from '@core/transfer/diaryLines';
import type { LineFault } from '@core/transfer/jsonLines';
import { t } from '@/strings';

const PROBLEMS_LISTED = 50;

/** The whole file is refused, with a message for the user. */
export class ImportRefusal extends Error {}

export class ImportReport {
  added = 0;
  known = 0;
  private problemCount = 0;
  private readonly problems: string[] = [];

  badLine(line: number, fault: LineFault | DiaryFault | 'badRecord', file?: string): void {
    this.problem(() => {
      const cause = t(`transfer.fault.${fault}`);
      return file
        ? t('transfer.badLineIn', { file, line, cause })
        : t('transfer.badLine', { line, cause });
    });
  }

  problem(describe: () => string): void {
    if (++this.problemCount <= PROBLEMS_LISTED) this.problems.push(describe());
  }

  summary(): string {
    return [
      t('transfer.imported', { count: this.added }),
      this.known > 0 && t('transfer.known', { count: this.known }),
      this.problemCount > 0 && t('transfer.problems', { count: this.problemCount }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  /** Empty where nothing went wrong. */
  details(): string {
    const unlisted = this.problemCount - this.problems.length;
    return [
      ...this.problems,
      ...(unlisted > 0 ? [t('transfer.moreProblems', { count: unlisted })] : []),
    ].join('\n');
  }
}
