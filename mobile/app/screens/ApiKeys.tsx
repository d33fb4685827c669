import { zodResolver } from '@hookform/resolvers/zod';
import { type ApiKey, type CreatedApiKey, newApiKeySchema } from '@lotlap/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { CopyCard } from '@/components/CopyCard';
import { TextField } from '@/components/Form/TextField';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Helper, Section } from '@/components/Section';
import { useConfirm } from '@/context/ConfirmContext';
import { useOnline, useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { formatMoment } from '@/utils/moment';

export function ApiKeys() {
  const { api } = useServices();
  const confirm = useConfirm();
  const online = useOnline();
  const keys = useQuery({ queryKey: ['keys'], queryFn: () => api.keys.list() });
  const [created, setCreated] = useState<CreatedApiKey | null>(null);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(newApiKeySchema),
    defaultValues: { name: '' },
  });

  const create = useAction(async ({ name }: { name: string }) => {
    setCreated(await api.keys.create(name));
    reset();
    await keys.refetch();
  });
  const revoke = useAction(async (id: string) => {
    await api.keys.revoke(id);
    if (created?.id === id) setCreated(null);
    await keys.refetch();
  });

  function row({ id, name, lastUsedAt }: ApiKey) {
    const ask = () =>
      confirm({
        title: `Revoke ${name}?`,
        message: 'Any system that uses this key stops working at once.',
        action: 'Revoke',
        onConfirm: () => revoke.run(id),
      });
    return (
      <ListCard
        key={id}
        icon="key"
        title={name}
        detail={lastUsedAt ? `Last used ${formatMoment(lastUsedAt)}` : 'Not used yet'}
        actions={<IconButton icon="trash-2" size={20} label={`Revoke ${name}`} onPress={ask} />}
      />
    );
  }

  return (
    <Screen title="API keys">
      <Section
        title="New key"
        helper="A key lets another system add, import, publish and delete vehicles. It cannot change settings."
      >
        <Column gap="gutter">
          <TextField control={control} name="name" label="Name" placeholder="Such as Website" />
          <Button
            label="Create key"
            disabled={!online}
            busy={create.busy}
            onPress={() => handleSubmit(create.run)()}
          />
        </Column>
      </Section>
      {created && (
        <CopyCard
          title={`The key for ${created.name}`}
          helper="Copy it now. It is never shown again."
          text={created.key}
          action="Copy key"
        />
      )}
      <Section title="Keys">
        <Loaded query={keys} what="the keys">
          {(list) => (list.length === 0 ? <Helper>No keys yet.</Helper> : list.map(row))}
        </Loaded>
      </Section>
    </Screen>
  );
}
