import { type Severity, SEVERITY_LABELS } from '@lotlap/domain';
import { Chip } from '@/components/Chip';

const TONES = { minor: 'neutral', moderate: 'warning', severe: 'error' } as const;

export function SeverityChip({ severity }: { severity: Severity | null }) {
  return severity && <Chip label={SEVERITY_LABELS[severity]} tone={TONES[severity]} />;
}
