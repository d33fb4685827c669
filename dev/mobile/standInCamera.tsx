import { useEffect, useSyncExternalStore } from 'react';
import type { Camera, ViewfinderProps } from '@/device/types';
import { TOOLS_URL } from './addresses';
import type { Walk } from './walk';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

/** Shows the sample car or its cabin from wherever the walk has got to. The first photo sets the walk off. */
export function standInCamera(walk: Walk): Camera {
  const address = () =>
    `${TOOLS_URL}/camera/${walk.state.scene ?? 'exterior'}?headingDeg=${walk.state.headingDeg}`;

  async function look() {
    const blob = await (await fetch(address())).blob();
    const { width, height } = await createImageBitmap(blob);
    return { blob, width, height };
  }

  async function shoot() {
    walk.exposing = true;
    const { blob, ...size } = await look().finally(() => (walk.exposing = false));
    if (walk.state.headingDeg === 0 && walk.state.compass) walk.set({ walking: true });
    return { ...size, uri: URL.createObjectURL(blob), name: 'sample.jpg' };
  }

  function Viewfinder({ kind, onReady, onError }: ViewfinderProps) {
    useEffect(() => {
      walk.set({ scene: kind });
      look().then(
        ({ width, height }) => onReady({ aspect: width / height, instant: true, shoot }),
        () => onError(`The development tools do not answer at ${TOOLS_URL}.`),
      );
      return () => walk.set({ scene: null, walking: false });
    }, [kind, onReady, onError]);
    return (
      <img alt="" crossOrigin="anonymous" src={useSyncExternalStore(walk.subscribe, address)} style={FILL} />
    );
  }

  const granted = async () => 'granted' as const;
  return { permission: granted, ask: granted, openSettings: async () => {}, Viewfinder };
}
