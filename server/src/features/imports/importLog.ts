const PROGRESS_INTERVAL_MS = 2000;
const MAX_EXAMPLE_COUNT = 5;

interface SkippedRows {
  reason: string;
  count: number;
  examples: string[];
}

/** Counts the rows that one import reads and skips, and reports its progress. */
export class ImportLog {
  rowCount = 0;
  skippedCount = 0;
  private readonly skippedByReason = new Map<string, SkippedRows>();
  private lastProgressAt = Date.now();

  constructor(readonly reportProgress: (message: string) => void) {}

  countRow(): void {
    this.rowCount++;
    if (Date.now() - this.lastProgressAt < PROGRESS_INTERVAL_MS) return;
    this.lastProgressAt = Date.now();
    this.reportProgress(`Read ${this.rowCount} rows`);
  }

  skipRow(reason: string, example?: string): void {
    const skipped = this.skippedByReason.get(reason) ?? { reason, count: 0, examples: [] };
    skipped.count++;
    this.skippedCount++;
    if (example && skipped.examples.length < MAX_EXAMPLE_COUNT) skipped.examples.push(example);
    this.skippedByReason.set(reason, skipped);
  }

  /** Returns a line for each reason, followed by a line for each of its first rows. */
  formatSkipped(): string[] {
    return [...this.skippedByReason.values()].flatMap(({ reason, count, examples }) => [
      `Skipped ${count}: ${reason}`,
      ...examples.map((example) => `  ${example}`),
    ]);
  }
}
