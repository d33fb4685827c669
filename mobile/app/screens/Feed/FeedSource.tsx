import { zodResolver } from '@hookform/resolvers/zod';
import {
  DEFAULT_FEED_INTERVAL_HOURS,
  type Feed,
  FEED_INTERVALS_HOURS,
  feedFieldsSchema,
  FILE_PROTOCOLS,
} from '@lotlap/domain';
import { Controller, useForm } from 'react-hook-form';
import type { RemoteWording } from '@/components/Form/RemoteFields';
import { Segmented } from '@/components/Form/Segmented';
import { Loaded } from '@/components/Loaded';
import { RemoteForm } from '@/components/RemoteForm';
import { Screen } from '@/components/Screen';
import { useServices } from '@/context/ServicesContext';
import { useFeed } from '@/hooks/useFeed';
import { remoteFormSchema, remoteValues } from '@/utils/remoteForm';
import type { ScreenProps } from '../../routes';
import { SCHEDULE_LABELS } from './schedule';

const TITLE = 'Scheduled feed';

const WORDING: RemoteWording = {
  protocols: ['https', ...FILE_PROTOCOLS],
  hostExample: 'feeds.example.com',
  path: 'File',
  pathExample: '/inventory.csv',
  username: 'User name, if it needs one',
  secret: 'Password, if it needs one',
  enabled: 'Sync automatically',
};
const SCHEDULES = FEED_INTERVALS_HOURS.map((value) => ({ value, label: SCHEDULE_LABELS[value] }));

const schema = remoteFormSchema.extend({ everyHours: feedFieldsSchema.shape.everyHours });

function Form({ navigation, feed }: ScreenProps<'FeedSource'> & { feed: Feed | null }) {
  const { api } = useServices();
  const { refetch } = useFeed();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...remoteValues(feed, 'https'),
      everyHours: feed?.everyHours ?? DEFAULT_FEED_INTERVAL_HOURS,
    },
  });
  const deletion = feed && {
    label: 'Remove feed',
    question: {
      title: `Remove the feed from ${feed.host}?`,
      message: 'Its cars and their tours stay as they are, and are no longer updated.',
      action: 'Remove',
    },
    onDelete: () => api.inventory.removeFeed().then(() => refetch()),
  };

  return (
    <RemoteForm
      title={TITLE}
      wording={WORDING}
      form={form}
      deletion={deletion}
      onSave={(fields) => api.inventory.saveFeed(fields).then(() => refetch())}
      onDone={() => navigation.popTo('Feed')}
    >
      <Controller
        control={form.control}
        name="everyHours"
        render={({ field }) => (
          <Segmented label="How often" options={SCHEDULES} value={field.value} onChange={field.onChange} />
        )}
      />
    </RemoteForm>
  );
}

export function FeedSource(props: ScreenProps<'FeedSource'>) {
  const query = useFeed();
  if (query.data) return <Form {...props} feed={query.data.feed} />;
  return (
    <Screen title={TITLE}>
      <Loaded query={query} what="the feed">
        {() => null}
      </Loaded>
    </Screen>
  );
}
