import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';
import { useOnline } from '@/context/ServicesContext';
import { messageOf } from '@/utils/text';

type LoadedProps<Data> = {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  /** Completes "Could not load …", such as "the staff list". */
  what: string;
  children: (data: Data) => ReactNode;
};

/** The loading, offline and error states of something that comes from the server. */
export function Loaded<Data>({ query, what, children }: LoadedProps<Data>) {
  const online = useOnline();
  if (query.data !== undefined) return children(query.data);
  if (!online)
    return <EmptyState icon="wifi-off" title="No connection" message={`Go online to see ${what}.`} />;
  if (!query.error) return <Skeleton />;
  return (
    <EmptyState icon="alert-circle" title={`Could not load ${what}`} message={messageOf(query.error)}>
      <Button label="Try again" variant="secondary" onPress={() => query.refetch()} />
    </EmptyState>
  );
}
