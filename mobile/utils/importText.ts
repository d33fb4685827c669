import type { ImportResult } from '@lotlap/domain';

type Counts = Omit<ImportResult, 'skipped'> & { skippedCount: number; gone?: number };

export function describeImport({ created, updated, unchanged, skippedCount, gone = 0 }: Counts) {
  const counts = { new: created, updated, unchanged, 'gone from the lot': gone, skipped: skippedCount };
  const parts = Object.entries(counts).flatMap(([label, count]) =>
    count > 0 ? `${count.toLocaleString('en-US')} ${label}` : [],
  );
  return parts.join(', ') || 'No cars';
}
