import type { ColumnMatch, Feed } from '@lotlap/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useOnline, useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useFeed } from '@/hooks/useFeed';
import type { ScreenProps } from '../../routes';
import { Preview } from './Preview';
import { PREVIEW_QUERY } from './previewQuery';

export function FeedColumns({ navigation }: ScreenProps<'FeedColumns'>) {
  const { api } = useServices();
  const status = useFeed();
  const [columns, setColumns] = useState<ColumnMatch>();
  const query = useQuery({
    ...PREVIEW_QUERY,
    queryKey: ['feed preview', columns],
    queryFn: () => api.inventory.previewFeed(columns),
  });
  const saving = useAction(async ({ host }: Feed) => {
    await api.inventory.saveFeed({ host, columns });
    await status.refetch();
    navigation.popTo('Feed');
  });
  const feed = status.data?.feed;
  const ready = useOnline() && columns && !query.isFetching && !query.data?.blocker;
  return (
    <Screen
      title="Feed columns"
      footer={
        feed && (
          <Button
            label="Save columns"
            disabled={!ready}
            busy={saving.busy}
            onPress={() => saving.run(feed)}
          />
        )
      }
    >
      <Loaded query={query} what="the feed">
        {(preview) => <Preview preview={preview} corrections={columns} onCorrect={setColumns} />}
      </Loaded>
    </Screen>
  );
}
