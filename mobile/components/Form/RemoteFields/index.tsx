import { DEFAULT_PORTS, type Protocol } from '@lotlap/domain';
import { useController, useFormContext } from 'react-hook-form';
import { Segmented } from '@/components/Form/Segmented';
import { SwitchRow } from '@/components/Form/SwitchRow';
import { TextField } from '@/components/Form/TextField';
import { Cells, Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { type RemoteValues, splitAddress } from '@/utils/remoteForm';

export type RemoteWording = {
  protocols: readonly Protocol[];
  hostExample: string;
  path: string;
  pathExample: string;
  /** Left out where there is no login. */
  username?: string;
  secret: string;
  secretHelper?: string;
  enabled: string;
};

type RemoteFieldsProps = { wording: RemoteWording; saved: boolean };

/** Another system's address and login, inside a FormProvider. */
export function RemoteFields({ wording, saved }: RemoteFieldsProps) {
  const { control, getValues, setValue } = useFormContext<RemoteValues>();
  const protocol = useController({ control, name: 'protocol' }).field;
  const enabled = useController({ control, name: 'enabled' }).field;
  const plain = { control, autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

  function spreadAddress() {
    const parts = splitAddress(getValues('host'));
    const named = wording.protocols.find((each) => each === parts?.scheme);
    // ftp:// is also how people write an FTPS address, so it never turns encryption off.
    if (named && named !== 'ftp') protocol.onChange(named);
    for (const name of ['host', 'port', 'path'] as const) {
      if (parts?.[name]) setValue(name, parts[name], { shouldValidate: true, shouldDirty: true });
    }
  }

  return (
    <Column gap="gutter">
      <Segmented
        label="Protocol"
        options={wording.protocols.map((value) => ({ value, label: value.toUpperCase() }))}
        value={protocol.value}
        onChange={protocol.onChange}
      />
      {(protocol.value === 'ftp' || protocol.value === 'http') && (
        <Notice
          tone="warning"
          message={`Plain ${protocol.value.toUpperCase()} is not encrypted. Choose it only if the server offers nothing else.`}
        />
      )}
      <TextField
        {...plain}
        name="host"
        label="Host"
        inputMode="url"
        placeholder={wording.hostExample}
        onLeave={spreadAddress}
      />
      <Cells>
        <TextField
          {...plain}
          name="port"
          label="Port"
          inputMode="numeric"
          placeholder={String(DEFAULT_PORTS[protocol.value])}
        />
        <TextField {...plain} name="path" label={wording.path} placeholder={wording.pathExample} />
      </Cells>
      {wording.username ? <TextField {...plain} name="username" label={wording.username} /> : null}
      <TextField
        {...plain}
        name="secret"
        label={wording.secret}
        secureTextEntry
        autoComplete="new-password"
        placeholder={saved ? 'Leave blank to keep the saved one' : undefined}
        helper={wording.secretHelper ?? 'It is never shown again after you save.'}
      />
      <SwitchRow label={wording.enabled} value={enabled.value ?? true} onChange={enabled.onChange} />
    </Column>
  );
}
