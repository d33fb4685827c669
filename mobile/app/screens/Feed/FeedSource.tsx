import { zodResolver } from '@hookform/resolvers/zod';
import {
  DEFAULT_FEED_INTERVAL_HOURS,
  type Feed,
  FEED_INTERVALS_HOURS,
  feedFieldsSchema,
  FILE_PROTOCOLS,
} from '@lotlap/domain';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '@/components/Button';
import { RemoteFields, type RemoteWording } from '@/components/Form/RemoteFields';
import { Segmented } from '@/components/Form/Segmented';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useConfirm } from '@/context/ConfirmContext';
import { useOnline, useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useFeed } from '@/hooks/useFeed';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { showUnderField } from '@/utils/fieldErrors';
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
  const confirm = useConfirm();
  const online = useOnline();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...remoteValues(feed, 'https'),
      everyHours: feed?.everyHours ?? DEFAULT_FEED_INTERVAL_HOURS,
    },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  async function leave() {
    await refetch();
    allowLeaving();
    navigation.popTo('Feed');
  }

  const saving = useAction((fields: z.output<typeof schema>) =>
    api.inventory.saveFeed(fields).then(leave, (error) => showUnderField(form, error)),
  );
  const removing = useAction(() => api.inventory.removeFeed().then(leave));
  const askToRemove = () =>
    confirm({
      title: `Remove the feed from ${feed?.host}?`,
      message: 'Its cars and their tours stay as they are, and are no longer updated.',
      action: 'Remove',
      onConfirm: removing.run,
    });

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Save"
          disabled={!online}
          busy={saving.busy}
          onPress={() => form.handleSubmit(saving.run)()}
        />
      }
    >
      <FormProvider {...form}>
        <RemoteFields wording={WORDING} saved={Boolean(feed)} />
      </FormProvider>
      <Controller
        control={form.control}
        name="everyHours"
        render={({ field }) => (
          <Segmented label="How often" options={SCHEDULES} value={field.value} onChange={field.onChange} />
        )}
      />
      {feed && (
        <Button
          label="Remove feed"
          variant="destructiveLink"
          icon="trash-2"
          disabled={!online}
          busy={removing.busy}
          onPress={askToRemove}
        />
      )}
    </Screen>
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
