import type { DeliveryTarget } from '@lotlap/domain';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Cells, Column, Row } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Helper } from '@/components/Section';
import { toast } from '@/components/Toaster';
import { useOnline } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useTargets } from '@/hooks/useTargets';
import { describeRemote } from '@/utils/remoteForm';
import type { ScreenProps } from '../../routes';

function TargetCard({ target, onEdit }: { target: DeliveryTarget; onEdit: () => void }) {
  const { test } = useTargets();
  const online = useOnline();
  const testing = useAction(async () => {
    if ((await test(target.id)).ok) toast.success('The connection works');
    else toast.warning('The connection failed');
  });
  return (
    <Card role="group" aria-label={target.host}>
      <Row>
        <Column gap="hair" grow>
          <AppText weight="bold">{target.host}</AppText>
          <Helper>{describeRemote(target)}</Helper>
        </Column>
        {!target.enabled && <Chip label="Off" />}
        <IconButton icon="edit-2" size={20} label={`Edit ${target.host}`} onPress={onEdit} />
      </Row>
      {target.lastResult ? (
        <Notice
          message={target.lastResult}
          {...(target.lastOk ? { icon: 'check-circle' } : { tone: 'error' })}
        />
      ) : null}
      <Button
        label="Test connection"
        variant="secondary"
        disabled={!online}
        busy={testing.busy}
        onPress={() => testing.run()}
      />
    </Card>
  );
}

export function Targets({ navigation }: ScreenProps<'Targets'>) {
  const { query } = useTargets();
  const online = useOnline();
  const footer = (
    <Cells>
      <Button
        label="Add FTP target"
        disabled={!online}
        onPress={() => navigation.navigate('Target', { kind: 'ftp' })}
      />
      <Button
        label="Add API target"
        variant="secondary"
        disabled={!online}
        onPress={() => navigation.navigate('Target', { kind: 'api' })}
      />
    </Cells>
  );
  return (
    <Screen title="Delivery targets" footer={footer}>
      <Loaded query={query} what="the delivery targets">
        {(targets) =>
          targets.length === 0 ? (
            <EmptyState
              icon="send"
              title="No delivery targets yet"
              message="Add one, and every tour that you publish goes to your inventory system or website by itself."
            />
          ) : (
            <Column gap="gutter">
              {targets.map((target) => (
                <TargetCard
                  key={target.id}
                  target={target}
                  onEdit={() => navigation.navigate('Target', { kind: target.kind, targetId: target.id })}
                />
              ))}
            </Column>
          )
        }
      </Loaded>
    </Screen>
  );
}
