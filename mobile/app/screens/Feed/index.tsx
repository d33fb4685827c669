import type { Feed, Sync } from '@lotlap/domain';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { HistoryRow } from '@/components/HistoryRow';
import { IconButton } from '@/components/IconButton';
import { Cells, Column, Row } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Helper, Section } from '@/components/Section';
import { SkippedRows } from '@/components/SkippedRows';
import { useOnline, useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { isSyncing, useFeed } from '@/hooks/useFeed';
import { describeImport } from '@/utils/importText';
import { formatMoment } from '@/utils/moment';
import { describeRemote } from '@/utils/remoteForm';
import type { ScreenProps } from '../../routes';
import { SCHEDULE_LABELS } from './schedule';

function ScheduledFeed({ feed, onSyncing }: { feed: Feed | null; onSyncing: () => Promise<unknown> }) {
  const { api } = useServices();
  const { navigate } = useNavigation();
  const online = useOnline();
  const sync = useAction(() => api.inventory.syncFeed().then(onSyncing));
  if (!feed) {
    return (
      <Group title="Scheduled feed">
        <Helper>
          Lotlap fetches the whole-lot file from your inventory system, adds new cars, and takes down the
          tours of cars that have gone.
        </Helper>
        <Button label="Set up a feed" disabled={!online} onPress={() => navigate('FeedSource')} />
      </Group>
    );
  }
  return (
    <Group title="Scheduled feed" detail={feed.enabled ? SCHEDULE_LABELS[feed.everyHours] : 'Paused'}>
      <Row>
        <Column gap="hair" grow>
          <AppText weight="semibold">{feed.host}</AppText>
          <Helper>{describeRemote(feed)}</Helper>
          {feed.enabled && <Helper>Next sync {formatMoment(feed.nextSyncAt)}</Helper>}
        </Column>
        <IconButton icon="edit-2" size={20} label="Edit the feed" onPress={() => navigate('FeedSource')} />
      </Row>
      <Cells>
        <Button
          label="Sync now"
          disabled={!online}
          busy={sync.busy || isSyncing(feed)}
          onPress={() => sync.run()}
        />
        <Button
          label="Check columns"
          variant="secondary"
          disabled={!online}
          onPress={() => navigate('FeedColumns')}
        />
      </Cells>
    </Group>
  );
}

function SyncRow({ sync }: { sync: Sync }) {
  const done = sync.problem
    ? ({ label: 'Check', tone: 'warning' } as const)
    : ({ label: 'Done', tone: 'accent' } as const);
  return (
    <HistoryRow
      title={sync.source === 'feed' ? 'Feed sync' : (sync.fileName ?? 'File import')}
      chip={sync.ok ? done : { label: 'Failed', tone: 'error' }}
      detail={sync.ok ? describeImport(sync) : undefined}
      problem={sync.problem}
      time={sync.createdAt}
    >
      <SkippedRows skipped={sync.skipped} total={sync.skippedCount} />
    </HistoryRow>
  );
}

export function InventoryFeed({ navigation }: ScreenProps<'Feed'>) {
  const query = useFeed();
  return (
    <Screen title="Inventory feed">
      <Loaded query={query} what="the inventory feed">
        {({ feed, syncs }) => (
          <>
            <ScheduledFeed feed={feed} onSyncing={() => query.refetch()} />
            <ListCard
              icon="upload"
              title="Import a file"
              detail="CSV, TSV or XML, with a preview first"
              onPress={() => navigation.navigate('FeedFile')}
            />
            <Section
              title="History"
              helper={syncs.length === 0 ? 'Nothing has been imported yet.' : undefined}
            >
              {syncs.map((sync) => (
                <SyncRow key={sync.id} sync={sync} />
              ))}
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
