import { type FrameKind, headingOf, nearestIndex } from '@lotlap/domain';
import { useRoute } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import type { ScreenProps } from '@/app/routes';
import { useInventory } from '@/context/InventoryContext';
import type { Camera, ViewfinderProps } from '@/device/types';
import { lapOf } from '@/utils/frames';
import { TOOLS_URL } from './addresses';
import type { Walk } from './walk';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;
/** One for every marker of the longest lap. */
const SAMPLE_COUNTS = { exterior: 72, interior: 12 };

type Sample = { blob: Blob; src: string };

const scenes = new Map<FrameKind, Sample[]>();

/** Kept in memory, so that the camera still works once the browser is taken offline. */
async function samplesOf(kind: FrameKind) {
  const length = SAMPLE_COUNTS[kind];
  async function load(index: number) {
    const reply = await fetch(`${TOOLS_URL}/camera/${kind}?headingDeg=${headingOf(index, length)}`);
    const blob = await reply.blob();
    return { blob, src: URL.createObjectURL(blob) };
  }
  if (!scenes.has(kind))
    scenes.set(kind, await Promise.all(Array.from({ length }, (_, index) => load(index))));
  return scenes.get(kind)!;
}

/** The heading of the frame that the Capture screen is retaking, if it is. */
function useRetakeHeading() {
  const { vehicleId, kind, retake } = useRoute<ScreenProps<'Capture'>['route']>().params;
  const vehicle = useInventory().lot.vehicle(vehicleId);
  return vehicle && retake !== undefined ? headingOf(retake, lapOf(vehicle, kind).length) : null;
}

/** Shows the sample car or its cabin from wherever the walk has got to. The first photo sets the walk off. */
export function standInCamera(walk: Walk): Camera {
  // A failure is reported when the camera opens and tries again.
  void Promise.allSettled([samplesOf('exterior'), samplesOf('interior')]);

  const inView = (samples: Sample[]) => samples[nearestIndex(walk.state.headingDeg, samples.length)]!;

  async function look(samples: Sample[]) {
    const { blob } = inView(samples);
    const { width, height } = await createImageBitmap(blob);
    return { blob, width, height };
  }

  async function shoot(samples: Sample[]) {
    walk.exposing = true;
    const { blob, ...size } = await look(samples).finally(() => (walk.exposing = false));
    if (walk.state.headingDeg === 0 && walk.state.compass) walk.set({ walking: true });
    return { ...size, uri: URL.createObjectURL(blob), name: 'sample.jpg' };
  }

  function Viewfinder({ kind, onReady, onError }: ViewfinderProps) {
    const [samples, setSamples] = useState<Sample[]>();
    const retakeDeg = useRetakeHeading();
    useEffect(() => {
      if (retakeDeg === null) return;
      const { headingDeg } = walk.state;
      walk.set({ headingDeg: retakeDeg });
      return () => walk.set({ headingDeg });
    }, [retakeDeg]);
    useEffect(() => {
      async function open() {
        const loaded = await samplesOf(kind);
        const { width, height } = await look(loaded);
        setSamples(loaded);
        onReady({ aspect: width / height, instant: true, shoot: () => shoot(loaded) });
      }
      walk.set({ scene: kind });
      open().catch(() => onError(`The development tools do not answer at ${TOOLS_URL}.`));
      return () => walk.leaveScene();
    }, [kind, onReady, onError]);
    const src = useSyncExternalStore(walk.subscribe, () => samples && inView(samples).src);
    return <img alt="" src={src} style={FILL} />;
  }

  const granted = async () => 'granted' as const;
  return { permission: granted, ask: granted, openSettings: async () => {}, Viewfinder };
}
