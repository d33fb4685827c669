import { type Delivery, DELIVERY_ATTEMPTS } from '@lotlap/domain';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { Button } from '@/components/Button';
import { HistoryRow } from '@/components/HistoryRow';
import { Section } from '@/components/Section';
import { RENDER_POLL_MS } from '@/constants/timing';
import { useOnline, useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { countOf, joinFacts } from '@/utils/text';
import type { TabProps } from '../TabPage';

const EARLIER_SHOWN = 5;

const CHIPS = {
  pending: { label: 'Sending', tone: 'warning' },
  sent: { label: 'Sent', tone: 'accent' },
  failed: { label: 'Failed', tone: 'error' },
} as const;

function describe({ protocol, event, version, state, attempt }: Delivery) {
  const attempts = {
    sent: null,
    pending: attempt > 0 ? `attempt ${attempt + 1} of ${DELIVERY_ATTEMPTS}` : null,
    failed: countOf(attempt, 'attempt'),
  };
  return joinFacts(
    protocol.toUpperCase(),
    event === 'published' ? `Version ${version} of the tour` : 'Tour taken down',
    attempts[state],
  );
}

/** Shows nothing for a dealership that has no targets. */
export function Deliveries({ vehicle }: TabProps) {
  const { api } = useServices();
  const client = useQueryClient();
  const online = useOnline();
  const { data = [] } = useQuery({
    queryKey: ['deliveries', vehicle.id, vehicle.updatedAt],
    queryFn: () => api.deliveries.list(vehicle.id),
    enabled: vehicle.live || Boolean(vehicle.spin?.pictures),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      state.data?.some((delivery) => delivery.state === 'pending') ? RENDER_POLL_MS : false,
  });
  const retry = useAction((id: string) => api.deliveries.retry(id).then(() => client.invalidateQueries()));
  if (data.length === 0) return null;

  return (
    <Section title="Deliveries">
      {data
        .filter(({ superseded }, at) => !superseded || at < EARLIER_SHOWN)
        .map((delivery) => (
          <HistoryRow
            key={delivery.id}
            title={delivery.host}
            chip={CHIPS[delivery.state]}
            detail={describe(delivery)}
            problem={delivery.error}
            time={delivery.sentAt ?? delivery.createdAt}
          >
            {delivery.state === 'failed' && !delivery.superseded && (
              <Button
                label="Retry"
                icon="refresh-cw"
                variant="secondary"
                disabled={!online}
                busy={retry.input === delivery.id}
                onPress={() => retry.run(delivery.id)}
              />
            )}
          </HistoryRow>
        ))}
    </Section>
  );
}
