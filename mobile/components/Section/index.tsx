import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';

type SectionProps = { title: string; helper?: string; children?: ReactNode };

export function Section({ title, helper, children }: SectionProps) {
  return (
    <Column>
      <Column gap="hair">
        <AppText role="heading" aria-level={2} weight="bold">
          {title}
        </AppText>
        {helper ? <Helper>{helper}</Helper> : null}
      </Column>
      {children}
    </Column>
  );
}

export function Helper({ children, centered }: { children: ReactNode; centered?: boolean }) {
  return (
    <AppText size="small" tone="muted" centered={centered}>
      {children}
    </AppText>
  );
}
