import { zodResolver } from '@hookform/resolvers/zod';
import {
  DEFAULT_PHOTO_NAME,
  type DeliveryTarget,
  FILE_PROTOCOLS,
  newTargetSchema,
  WEB_PROTOCOLS,
} from '@lotlap/domain';
import { useForm } from 'react-hook-form';
import { EmptyState } from '@/components/EmptyState';
import type { RemoteWording } from '@/components/Form/RemoteFields';
import { TextField } from '@/components/Form/TextField';
import { Group } from '@/components/Group';
import { Loaded } from '@/components/Loaded';
import { RemoteForm } from '@/components/RemoteForm';
import { Screen } from '@/components/Screen';
import { Helper } from '@/components/Section';
import { useTargets } from '@/hooks/useTargets';
import { remoteFormSchema, remoteValues } from '@/utils/remoteForm';
import type { ScreenProps } from '../../routes';

const TITLES = { ftp: 'FTP target', api: 'API target' };

const WORDING = {
  ftp: {
    protocols: FILE_PROTOCOLS,
    hostExample: 'ftp.example.com',
    path: 'Folder',
    pathExample: 'Optional',
    username: 'User name',
    secret: 'Password',
    enabled: 'Send tours here',
  },
  api: {
    protocols: WEB_PROTOCOLS,
    hostExample: 'www.example.com',
    path: 'Path',
    pathExample: '/hooks/lotlap',
    secret: 'Signing secret',
    secretHelper:
      'The receiver checks each message with the same secret. It is never shown again after you save.',
    enabled: 'Send tours here',
  },
} satisfies Record<string, RemoteWording>;

const schema = remoteFormSchema.extend({ photoName: newTargetSchema.shape.photoName });

function Form({ route, navigation, target }: ScreenProps<'Target'> & { target?: DeliveryTarget }) {
  const { kind } = route.params;
  const targets = useTargets();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...remoteValues(target, WORDING[kind].protocols[0]),
      photoName: target?.photoName ?? DEFAULT_PHOTO_NAME,
    },
  });
  const deletion = target && {
    label: 'Delete target',
    question: {
      title: `Delete ${target.host}?`,
      message:
        'Tours stop going there, and its delivery history is deleted. Files already sent stay on that server.',
      action: 'Delete',
    },
    onDelete: () => targets.remove(target),
  };

  return (
    <RemoteForm
      title={TITLES[kind]}
      wording={WORDING[kind]}
      form={form}
      deletion={deletion}
      onSave={(fields) => targets.save(target?.id, { ...fields, kind })}
      onDone={() => navigation.popTo('Targets')}
    >
      {kind === 'ftp' && (
        <Group title="Photo names">
          <Helper>Each car gets eight JPEG stills. Name them as the receiving system expects.</Helper>
          <TextField
            control={form.control}
            name="photoName"
            label="Name pattern"
            autoCapitalize="none"
            autoCorrect={false}
            helper="Use {vin} or {stock}, with {n} for 1, 2, 3 or {nn} for 01, 02, 03."
          />
        </Group>
      )}
    </RemoteForm>
  );
}

export function TargetForm(props: ScreenProps<'Target'>) {
  const { kind, targetId } = props.route.params;
  const { query } = useTargets();
  const target = query.data?.find(({ id }) => id === targetId);
  if (target || !targetId) return <Form {...props} target={target} />;
  return (
    <Screen title={TITLES[kind]}>
      <Loaded query={query} what="this target">
        {() => <EmptyState icon="send" title="This target has been deleted" />}
      </Loaded>
    </Screen>
  );
}
