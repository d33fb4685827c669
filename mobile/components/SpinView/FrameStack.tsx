import { wrap } from '@lotlap/domain';
import { memo, useCallback, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Picture } from '@/components/Picture';
import { Helper } from '@/components/Section';
import { colors, space } from '@/constants/theme';
import { PROBE_INTERVAL_MS } from '@/constants/timing';
import { useInventory } from '@/context/InventoryContext';
import type { PictureSource, Turntable } from '@/utils/frames';

/** Few enough to leave connections free for the app's other calls. */
const LOADING_AT_ONCE = 3;

const idOf = ({ photoKey, url }: PictureSource) => photoKey ?? url ?? '';

type LayerProps = PictureSource & { visible: boolean; onOutcome: (id: string, loaded?: boolean) => void };

const Layer = memo(function Layer({ photoKey, url, visible, onOutcome }: LayerProps) {
  const { library } = useInventory().lot;
  const id = idOf({ photoKey, url });
  useEffect(() => () => onOutcome(id, undefined), [id, onOutcome]);
  useEffect(() => {
    if (photoKey && !url) void library.preview(photoKey).then((uri) => uri ?? onOutcome(photoKey, false));
  }, [library, photoKey, url, onOutcome]);
  return (
    <Picture
      photoKey={photoKey}
      url={url}
      contentFit="contain"
      loading="eager"
      style={[StyleSheet.absoluteFill, !visible && styles.hidden]}
      onLoad={() => onOutcome(id, true)}
      onError={() => onOutcome(id, false)}
    />
  );
});

type FrameStackProps = { pictures: Turntable['pictures']; index: number; reach: number };

/**
 * Every loaded frame stays mounted and only opacity changes, so a drag never waits for a decode. Until a
 * frame has loaded, the nearest loaded one shows.
 */
export function FrameStack({ pictures, index, reach }: FrameStackProps) {
  const [loaded, setLoaded] = useState<Record<string, boolean | undefined>>({});
  const onOutcome = useCallback(
    (id: string, ok?: boolean) => setLoaded((all) => (all[id] === false ? all : { ...all, [id]: ok })),
    [],
  );
  const someFailed = Object.values(loaded).includes(false);
  useEffect(() => {
    if (!someFailed) return;
    const forgetFailures = () =>
      setLoaded((all) => Object.fromEntries(Object.entries(all).filter(([, ok]) => ok)));
    const timer = setTimeout(forgetFailures, PROBE_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [someFailed]);

  const distance = (at: number) =>
    Math.min(wrap(at - index, pictures.length), wrap(index - at, pictures.length));
  const layers = pictures.flatMap((picture, at) =>
    picture && distance(at) <= reach
      ? { photoKey: picture.photoKey, url: picture.url, id: idOf(picture), at }
      : [],
  );
  const nearestFirst = [...layers].sort((a, b) => distance(a.at) - distance(b.at));
  const loading = nearestFirst.filter(({ id }) => loaded[id] === undefined).slice(0, LOADING_AT_ONCE);
  const nearest = nearestFirst.find(({ id }) => loaded[id]);

  // When the whole set is swapped, as for another background, the old picture stays until a new one is in.
  const [last, setLast] = useState(nearest);
  if (nearest && nearest.id !== last?.id) setLast(nearest);
  const shown = nearest ?? (loading.length > 0 ? last : undefined);
  const mounted = layers.filter((layer) => loaded[layer.id] || loading.includes(layer));
  if (shown && !mounted.some(({ id }) => id === shown.id)) mounted.push(shown);

  return (
    <View style={styles.stack}>
      {mounted.map(({ id, photoKey, url }) => (
        <Layer key={id} photoKey={photoKey} url={url} visible={id === shown?.id} onOutcome={onOutcome} />
      ))}
      {!nearest &&
        (loading.length > 0 ? (
          <ActivityIndicator aria-hidden size="large" color={colors.action} />
        ) : (
          <Helper centered>These photos will show here once they have come from the server.</Helper>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { ...StyleSheet.absoluteFill, justifyContent: 'center', padding: space.card, pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
