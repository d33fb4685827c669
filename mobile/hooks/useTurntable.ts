import { heroIndex, IDENTITY } from '@lotlap/domain';
import { useState } from 'react';
import { useOnline } from '@/context/ServicesContext';
import type { LotVehicle } from '@/sync/lot';
import { aspectOf, finishedPictures, finishedTurntable, lapOf, originalTurntable } from '@/utils/frames';

/** The finished spin where it can be had, and otherwise the photos as shot, with the angle that is showing. */
export function useTurntable(vehicle: LotVehicle) {
  const finished = useOnline() ? finishedPictures(vehicle) : null;
  const [wanted, turnTo] = useState<number | null>(null);
  const lap = lapOf(vehicle, 'exterior');
  const from = (wanted ?? heroIndex(lap.length)) % lap.length;
  const away = (index: number) => Math.min(Math.abs(index - from), lap.length - Math.abs(index - from));
  const [frame] = lap.filter((each) => each !== null).sort((a, b) => away(a.index) - away(b.index));
  const index = frame?.index ?? 0;
  // Photos of one lap may differ in shape, and a tap has to map onto the one that is showing.
  const turntable = finished
    ? finishedTurntable(finished)
    : { ...originalTurntable(vehicle), aspect: aspectOf(frame) };
  return {
    view: { ...turntable, index, onTurn: turnTo },
    /** From the upright photo to the picture that is showing. */
    transform: finished?.frames[index]?.transform ?? IDENTITY,
  };
}
