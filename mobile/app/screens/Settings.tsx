import { ANGLE_COUNTS } from '@lotlap/domain';
import { Button } from '@/components/Button';
import { BrandMark } from '@/components/BrandMark';
import { Segmented } from '@/components/Form/Segmented';
import { SwitchRow } from '@/components/Form/SwitchRow';
import { Group } from '@/components/Group';
import { ListCard } from '@/components/ListCard';
import { Screen } from '@/components/Screen';
import { Helper, Section } from '@/components/Section';
import { ROLE_LABELS } from '@/constants/labels';
import { useConfirm } from '@/context/ConfirmContext';
import { useAccount, useSession } from '@/context/SessionContext';
import { useUnsent } from '@/context/UploadsContext';
import { useAction } from '@/hooks/useAction';
import { useDealership } from '@/hooks/useDealership';
import { optionsOf } from '@/utils/options';
import { countOf, joinFacts } from '@/utils/text';
import type { ScreenProps } from '../routes';

const CONNECTIONS = [
  { screen: 'Feed', icon: 'download', title: 'Inventory feed', detail: 'Bring cars in with no typing' },
  { screen: 'Targets', icon: 'send', title: 'Delivery targets', detail: 'Send tours out by FTP or API' },
  { screen: 'ApiKeys', icon: 'key', title: 'API keys', detail: 'For systems that call Lotlap' },
] as const;

function SignOutButton() {
  const signOut = useAction(useSession().signOut);
  const confirm = useConfirm();
  const vehicles = new Set(useUnsent().map(({ vehicleId }) => vehicleId)).size;
  const ask = () =>
    confirm({
      title: vehicles > 0 ? 'Sign out with unsent work?' : 'Sign out?',
      message:
        vehicles > 0
          ? `Work on ${countOf(vehicles, 'vehicle')} has not reached the server. It stays on this device, and uploads only when you sign in here again.`
          : 'You will need a connection and a new code to sign in again.',
      action: 'Sign out',
      onConfirm: signOut.run,
    });
  return <Button label="Sign out" icon="log-out" variant="secondary" busy={signOut.busy} onPress={ask} />;
}

export function Settings({ navigation }: ScreenProps<'Settings'>) {
  const { user, isOwner } = useAccount();
  const { dealership, update, canChange } = useDealership();
  return (
    <Screen title="Settings">
      <ListCard
        title={dealership.name}
        detail={joinFacts(user.email, ROLE_LABELS[user.role])}
        leading={<BrandMark size={44} />}
      />
      <Group title="Capture and upload">
        <Helper>Default angles for a new spin. More turn more smoothly, and take longer to shoot.</Helper>
        <Segmented
          label="Default angles"
          options={optionsOf(ANGLE_COUNTS)}
          value={dealership.defaultAngles}
          disabled={!canChange}
          onChange={(defaultAngles) => update({ defaultAngles })}
        />
        <SwitchRow
          label="Upload over Wi-Fi only"
          helper="Photos never use mobile data."
          value={dealership.wifiOnly}
          disabled={!canChange}
          onChange={(wifiOnly) => update({ wifiOnly })}
        />
        {!canChange && (
          <Helper>{isOwner ? 'Go online to change these.' : 'Only an owner can change these.'}</Helper>
        )}
      </Group>
      <Section title="Dealership">
        <ListCard
          icon="image"
          title="Backgrounds"
          detail="What your cars stand in front of"
          onPress={() => navigation.navigate('Backgrounds')}
        />
        {isOwner && (
          <ListCard
            icon="users"
            title="Staff"
            detail="Who can sign in"
            onPress={() => navigation.navigate('Staff')}
          />
        )}
      </Section>
      {isOwner && (
        <Section title="Connections">
          {CONNECTIONS.map(({ screen, ...card }) => (
            <ListCard key={screen} {...card} onPress={() => navigation.navigate(screen)} />
          ))}
        </Section>
      )}
      <SignOutButton />
    </Screen>
  );
}
