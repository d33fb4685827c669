import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { Button } from '@/components/Button';
import type { Question } from '@/components/ConfirmSheet';
import { RemoteFields, type RemoteWording } from '@/components/Form/RemoteFields';
import { Screen } from '@/components/Screen';
import { useConfirm } from '@/context/ConfirmContext';
import { useOnline } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { showUnderField } from '@/utils/fieldErrors';
import type { RemoteValues } from '@/utils/remoteForm';

type Deletion = { label: string; question: Omit<Question, 'onConfirm'>; onDelete: () => Promise<unknown> };

type RemoteFormProps<Values extends RemoteValues, Fields> = {
  title: string;
  wording: RemoteWording;
  form: UseFormReturn<Values, unknown, Fields>;
  /** Absent while the record has not been created. */
  deletion?: Deletion | null;
  onSave: (fields: Fields) => Promise<unknown>;
  /** Navigates away after a successful save or deletion. */
  onDone: () => void;
  /** Further fields of `form`. */
  children?: ReactNode;
};

/** The screen that creates, edits and deletes a connection to another server: a feed or a delivery target. */
export function RemoteForm<Values extends RemoteValues, Fields extends FieldValues>({
  title,
  wording,
  form,
  deletion,
  onSave,
  onDone,
  children,
}: RemoteFormProps<Values, Fields>) {
  const confirm = useConfirm();
  const online = useOnline();
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  function closeScreen() {
    allowLeaving();
    onDone();
  }

  const save = useAction((fields: Fields) =>
    onSave(fields).then(closeScreen, (error) => showUnderField(form, error)),
  );
  const remove = useAction(({ onDelete }: Deletion) => onDelete().then(closeScreen));

  return (
    <Screen
      title={title}
      footer={
        <Button
          label="Save"
          disabled={!online}
          busy={save.busy}
          onPress={() => form.handleSubmit(save.run)()}
        />
      }
    >
      <FormProvider {...form}>
        <RemoteFields wording={wording} saved={Boolean(deletion)} />
      </FormProvider>
      {children}
      {deletion && (
        <Button
          label={deletion.label}
          variant="destructiveLink"
          icon="trash-2"
          disabled={!online}
          busy={remove.busy}
          onPress={() => confirm({ ...deletion.question, onConfirm: () => remove.run(deletion) })}
        />
      )}
    </Screen>
  );
}
