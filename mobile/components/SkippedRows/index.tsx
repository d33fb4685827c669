import type { ImportResult } from '@lotlap/domain';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Helper } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { countOf } from '@/utils/text';

const MOST_SHOWN = 100;

type SkippedRowsProps = { skipped: ImportResult['skipped']; total: number };

export function SkippedRows({ skipped, total }: SkippedRowsProps) {
  const [open, setOpen] = useState(false);
  const shown = skipped.slice(0, MOST_SHOWN);
  if (total === 0) return null;
  return (
    <>
      <Button label={`See ${countOf(total, 'skipped row')}`} variant="link" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Skipped rows" onClose={() => setOpen(false)}>
          {shown.map(({ row, reason }) => (
            <AppText key={row} size="small" tone="strong">
              <AppText size="small" weight="bold">
                Row {row}:{' '}
              </AppText>
              {reason}
            </AppText>
          ))}
          {total > shown.length && <Helper>And {countOf(total - shown.length, 'more row')}.</Helper>}
        </Sheet>
      )}
    </>
  );
}
