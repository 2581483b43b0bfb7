import type { Day } from '@core/days';
import type { Gap } from '@core/transfer/foreignMemory';
import type { Placement } from '@core/transfer/placeArrival';
import type { Finding } from '@core/transfer/readDiary';
import { t } from '@/strings';
import { formatDay } from '@/ui/dates';

const PROBLEMS_LISTED = 50;

export class ImportReport {
  /** Of memories. */
  readonly counts = { added: 0, updated: 0, beside: 0, known: 0, disputed: 0 } satisfies Record<
    Placement['outcome'],
    number
  >;
  private readonly problems = { unread: 0, incomplete: 0 };
  /** Lost entries are listed first, so that a thousand missing photos hide none of them. */
  private readonly listed = { unread: [] as string[], incomplete: [] as string[] };

  /** Notes whatever was wrong with a row. `file` names it within a zip. */
  note(finding: Finding, file?: string): void {
    const { unit, at, gaps = [] } = finding;
    if ('arrival' in finding) {
      if (gaps.length > 0) this.lacking(Object(finding.arrival.value).date, gaps);
      return;
    }
    this.list('unread', () => {
      const row = t(`transfer.place.${unit}`, { at });
      const place = [file, row, finding.date && formatDay(finding.date)].filter(Boolean).join(', ');
      const cause = t(`transfer.fault.${finding.fault}`);
      return t('transfer.problem', { place, cause: [cause, ...describeGaps(gaps)].join(' ') });
    });
  }

  /** A memory arrived without these. */
  lacking(date: Day, gaps: Gap[]): void {
    this.list('incomplete', () =>
      t('transfer.problem', { place: formatDay(date), cause: describeGaps(gaps).join(' ') }),
    );
  }

  unreadFile(file: string, cause: string): void {
    this.list('unread', () => t('transfer.problem', { place: file, cause }));
  }

  hasChanges(): boolean {
    const { added, updated, beside } = this.counts;
    return added + updated + beside > 0;
  }

  summary(): string {
    const { added, updated, beside, known } = this.counts;
    const { unread, incomplete } = this.problems;
    const others = Object.entries({ updated, beside, known, incomplete, unread }) as [
      'updated',
      number,
    ][];
    return [
      t('transfer.imported', { count: added }),
      ...others
        .filter(([, count]) => count > 0)
        .map(([name, count]) => t(`transfer.${name}`, { count })),
    ].join(' ');
  }

  /** Empty where nothing went wrong. */
  details(): string {
    const listed = [...this.listed.unread, ...this.listed.incomplete].slice(0, PROBLEMS_LISTED);
    const unlisted = this.problems.unread + this.problems.incomplete - listed.length;
    const more = unlisted > 0 ? [t('transfer.moreProblems', { count: unlisted })] : [];
    return [...listed, ...more].join('\n\n');
  }

  private list(kind: 'unread' | 'incomplete', describe: () => string): void {
    if (++this.problems[kind] <= PROBLEMS_LISTED) this.listed[kind].push(describe());
  }
}

function describeGaps(gaps: Gap[]): string[] {
  return [...new Set(gaps)].map((gap) =>
    t(`transfer.gap.${gap}`, { count: gaps.filter((other) => other === gap).length }),
  );
}
