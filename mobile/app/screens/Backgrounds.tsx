import type { Background } from '@lotlap/domain';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Helper } from '@/components/Section';
import { Thumbnail } from '@/components/Thumbnail';
import { toast } from '@/components/Toaster';
import { useConfirm } from '@/context/ConfirmContext';
import { useServices } from '@/context/ServicesContext';
import { useAccount, useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useBackgrounds } from '@/hooks/useBackgrounds';
import { useDealership } from '@/hooks/useDealership';

const MAX_NAME_CHARACTERS = 30;

const nameOfFile = (name: string) =>
  [...name.replace(/\.\w+$/, '').replace(/[\s_-]+/g, ' ')].slice(0, MAX_NAME_CHARACTERS).join('').trim() ||
  'Background';

export function Backgrounds() {
  const { api, device } = useServices();
  const { isOwner } = useAccount();
  const { refresh } = useSession();
  const { dealership, update, canChange } = useDealership();
  const backgrounds = useBackgrounds();
  const confirm = useConfirm();

  const add = useAction(async () => {
    const [photo] = await device.picker.choose(false);
    if (!photo) return;
    await api.backgrounds.add(nameOfFile(photo.name), await device.photos.partAt(photo.uri));
    await backgrounds.refetch();
    toast.success('Background added');
  });
  const remove = useAction(async (id: string) => {
    await api.backgrounds.remove(id);
    await Promise.all([backgrounds.refetch(), refresh()]);
  });
  const askToRemove = ({ id, name }: Background) =>
    confirm({
      title: `Delete ${name}?`,
      message: 'Finished spins keep their pictures. New ones can no longer use this background.',
      action: 'Delete',
      onConfirm: () => remove.run(id),
    });

  function row(background: Background | null) {
    const id = background?.id ?? null;
    return (
      <ListCard
        key={id}
        title={background?.name ?? 'White'}
        leading={<Thumbnail width={96} url={background?.thumbnailUrl} />}
        onPress={canChange ? () => update({ defaultBackgroundId: id }) : undefined}
        actions={
          background && canChange ? (
            <IconButton
              icon="trash-2"
              size={20}
              label={`Delete ${background.name}`}
              onPress={() => askToRemove(background)}
            />
          ) : null
        }
      >
        {id === dealership.defaultBackgroundId && (
          <Row>
            <Chip label="Default" tone="accent" />
          </Row>
        )}
      </ListCard>
    );
  }

  return (
    <Screen
      title="Backgrounds"
      footer={
        isOwner && (
          <Button
            label="Add image"
            icon="plus"
            disabled={!canChange}
            busy={add.busy}
            onPress={() => add.run()}
          />
        )
      }
    >
      <Helper>
        {isOwner
          ? 'Tap one to make it the default for new spins. A wide picture with an empty floor in its lower half works best. Keep a logo away from the edges, which may be cropped.'
          : 'New spins start on the default. Only an owner can change this library.'}
      </Helper>
      <Loaded query={backgrounds} what="the backgrounds">
        {(items) => <Column>{[null, ...items].map(row)}</Column>}
      </Loaded>
    </Screen>
  );
}
