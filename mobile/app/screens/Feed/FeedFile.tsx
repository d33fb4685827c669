import { type ColumnMatch, formatMegabytes, MAX_FEED_BYTES, Refusal } from '@lotlap/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import type { FilePart } from '@/api/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/Toaster';
import { useOnline, useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { describeImport } from '@/utils/importText';
import type { ScreenProps } from '../../routes';
import { Preview } from './Preview';
import { PREVIEW_QUERY } from './previewQuery';

const TITLE = 'Import a file';

type Chosen = { name: string; part: FilePart; pickedAt: number };

async function pickFile(): Promise<Chosen | null> {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!picked) return null;
  const { uri, name, size = 0, file } = picked;
  if (size > MAX_FEED_BYTES)
    throw new Refusal('too_large', `The file is larger than ${formatMegabytes(MAX_FEED_BYTES)}`);
  return { name, part: file ?? { uri, name, type: 'application/octet-stream' }, pickedAt: Date.now() };
}

function Importing({ file, onPick, onDone }: { file: Chosen; onPick: () => void; onDone: () => void }) {
  const { api } = useServices();
  const client = useQueryClient();
  const [corrections, setCorrections] = useState<ColumnMatch>();
  const query = useQuery({
    ...PREVIEW_QUERY,
    queryKey: ['file preview', file.pickedAt, corrections],
    queryFn: () => api.inventory.previewFile(file.part, corrections),
  });
  const importing = useAction(async () => {
    const result = await api.inventory.importFile(file.part, corrections);
    toast.success(`Imported: ${describeImport({ ...result, skippedCount: result.skipped.length })}`);
    onDone();
    void client.invalidateQueries();
  });
  const ready = useOnline() && !query.isFetching && Boolean(query.data?.sample.length);
  return (
    <Screen
      title={TITLE}
      footer={
        <Button label="Import" disabled={!ready} busy={importing.busy} onPress={() => importing.run()} />
      }
    >
      <ListCard icon="file-text" title={file.name} detail="Choose another file" onPress={onPick} />
      <Loaded query={query} what="this file">
        {(preview) => <Preview preview={preview} corrections={corrections} onCorrect={setCorrections} />}
      </Loaded>
    </Screen>
  );
}

export function FeedFile({ navigation }: ScreenProps<'FeedFile'>) {
  const [file, setFile] = useState<Chosen | null>(null);
  const online = useOnline();
  const picking = useAction(async () => setFile((await pickFile()) ?? file));
  if (file)
    return (
      <Importing
        key={file.pickedAt}
        file={file}
        onPick={() => picking.run()}
        onDone={() => navigation.popTo('Feed')}
      />
    );
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="file-text"
        title="Choose your inventory export"
        message="Files from vAuto, HomeNet, Frazer, DealerCenter, DealerSocket, Google and Meta are recognised. For any other, you choose the columns."
      >
        <Button label="Choose a file" disabled={!online} onPress={() => picking.run()} />
      </EmptyState>
    </Screen>
  );
}
