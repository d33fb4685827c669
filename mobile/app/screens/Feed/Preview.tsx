import {
  type ColumnMatch,
  FEED_FIELD_LABELS,
  FEED_FIELDS,
  formatMileage,
  type ImportPreview,
  vehicleTitle,
} from '@lotlap/domain';
import { Select } from '@/components/Form/Select';
import { Group } from '@/components/Group';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { Helper, Section } from '@/components/Section';
import { SkippedRows } from '@/components/SkippedRows';
import { describeImport } from '@/utils/importText';
import { joinFacts } from '@/utils/text';

type PreviewProps = {
  preview: ImportPreview;
  corrections?: ColumnMatch;
  onCorrect: (corrections: ColumnMatch) => void;
};

/** What a file would do to the inventory, and the columns that it is read by. */
export function Preview({ preview, corrections, onCorrect }: PreviewProps) {
  const { blocker, skipped, sample, headers } = preview;
  const columns = { ...preview.columns, ...corrections };
  const options = [
    { value: null, label: 'Not in this file' },
    ...headers.map((header) => ({ value: header, label: header })),
  ];
  return (
    <>
      {blocker ? (
        <Notice tone="warning" message={`${blocker}.`} />
      ) : (
        <Notice
          tone={skipped.length > 0 ? 'warning' : 'info'}
          title={describeImport({ ...preview, skippedCount: skipped.length })}
          message="This is a preview. Nothing has changed yet."
        >
          <SkippedRows skipped={skipped} total={skipped.length} />
        </Notice>
      )}
      {sample.length > 0 && (
        <Section title="First cars">
          {sample.map((car) => (
            <ListCard
              key={car.vin}
              title={vehicleTitle(car)}
              detail={joinFacts(
                `Stock ${car.stockNo}`,
                car.trim,
                car.color,
                car.mileage === null ? null : formatMileage(car.mileage, car.mileageUnit),
              )}
            >
              <Helper>{car.vin}</Helper>
            </ListCard>
          ))}
        </Section>
      )}
      <Group title="Columns">
        <Helper>Only these are read, never prices or cost. Lotlap remembers your corrections.</Helper>
        {FEED_FIELDS.map((field) => (
          <Select
            key={field}
            label={FEED_FIELD_LABELS[field]}
            options={options}
            value={columns[field] ?? null}
            onChange={(header) => onCorrect({ ...columns, [field]: header })}
          />
        ))}
      </Group>
    </>
  );
}
