import { zodResolver } from '@hookform/resolvers/zod';
import { type NewUser, newUserSchema, type Role, type User } from '@lotlap/domain';
import { useQuery } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Segmented } from '@/components/Form/Segmented';
import { Select } from '@/components/Form/Select';
import { TextField } from '@/components/Form/TextField';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { toast } from '@/components/Toaster';
import { ROLE_LABELS } from '@/constants/labels';
import { useConfirm } from '@/context/ConfirmContext';
import { useOnline, useServices } from '@/context/ServicesContext';
import { useAccount, useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { labelledOptions } from '@/utils/options';
import type { ScreenProps } from '../routes';

const ROLES = labelledOptions(ROLE_LABELS);

function NewMember({ onAdded }: { onAdded: () => Promise<unknown> }) {
  const { api } = useServices();
  const online = useOnline();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(newUserSchema),
    defaultValues: { email: '', role: 'photographer' as Role },
  });
  const add = useAction(async (member: NewUser) => {
    await api.staff.add(member);
    await onAdded();
    reset();
    toast.success(`${member.email} can now sign in`);
  });
  return (
    <Section
      title="Add someone"
      helper="No invitation is sent, so tell them to sign in with this address. Everyone can shoot, edit and publish. Owners also manage staff and settings."
    >
      <Column gap="gutter">
        <TextField
          control={control}
          name="email"
          label="E-mail address"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
        />
        <Controller
          control={control}
          name="role"
          render={({ field }) => (
            <Segmented label="Role" options={ROLES} value={field.value} onChange={field.onChange} />
          )}
        />
        <Button
          label="Add to staff"
          icon="user-plus"
          disabled={!online}
          busy={add.busy}
          onPress={() => handleSubmit(add.run)()}
        />
      </Column>
    </Section>
  );
}

export function Staff({ navigation }: ScreenProps<'Staff'>) {
  const { api } = useServices();
  const { user: me } = useAccount();
  const { refresh } = useSession();
  const confirm = useConfirm();
  const staff = useQuery({ queryKey: ['staff'], queryFn: () => api.staff.list() });

  /** A role of null removes them. */
  const change = useAction(async ({ id, role }: { id: string; role: Role | null }) => {
    await (role ? api.staff.setRole(id, role) : api.staff.remove(id));
    if (id !== me.id || role === 'owner') return staff.refetch();
    navigation.goBack();
    return Promise.allSettled([refresh()]);
  });
  const askToRemove = ({ id, email }: User) =>
    confirm({
      title: 'Remove from staff?',
      message: `${email} is signed out at once, and anything they have not uploaded will not arrive.`,
      action: 'Remove',
      onConfirm: () => change.run({ id, role: null }),
    });

  const row = (member: User) => (
    <Card key={member.id} role="group" aria-label={member.email}>
      <Row>
        <Column grow>
          <AppText weight="bold">{member.email}</AppText>
        </Column>
        {member.id === me.id && <Chip label="You" />}
      </Row>
      <Row gap="hair">
        <Column grow>
          <Select
            label="Role"
            options={ROLES}
            value={member.role}
            onChange={(role) => change.run({ id: member.id, role })}
          />
        </Column>
        <IconButton
          icon="trash-2"
          size={20}
          label={`Remove ${member.email}`}
          onPress={() => askToRemove(member)}
        />
      </Row>
    </Card>
  );

  return (
    <Screen title="Staff">
      <NewMember onAdded={staff.refetch} />
      <Section title="People">
        <Loaded query={staff} what="the staff list">
          {(members) => members.map(row)}
        </Loaded>
      </Section>
    </Screen>
  );
}
