import type { SpinSettings } from '@lotlap/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { ApiError } from '@/api/error';
import { BUSY_POLL_MS } from '@/constants/timing';
import { useOnline, useServices } from '@/context/ServicesContext';
import { isFrame } from '@/sync/changes';
import type { LotVehicle } from '@/sync/lot';
import { finishedTurntable, lapOf, originalTurntable } from '@/utils/frames';

/** The spin as it will look, where the server can draw that; otherwise the photos as shot, with a note why. */
export function usePreview(vehicle: LotVehicle, { backgroundMode, backgroundId, aligned }: SpinSettings) {
  const { api } = useServices();
  const online = useOnline();
  const look = { backgroundMode, backgroundId, aligned };
  const lap = lapOf(vehicle, 'exterior');
  const asShot = backgroundMode === 'original' && !aligned;
  const uploaded = online && !vehicle.unsent.some(({ change }) => isFrame(change, 'exterior'));
  const { data, error } = useQuery({
    queryKey: ['spin-preview', vehicle.id, look, lap.map((frame) => frame?.id)],
    queryFn: () =>
      api.vehicles.previewSpin(vehicle.id, look).catch((failure: unknown) => {
        if (failure instanceof ApiError && failure.code === 'not_ready') return null;
        throw failure;
      }),
    enabled: uploaded && !asShot && lap.every((frame) => frame?.previewUrl),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => (state.data === null ? BUSY_POLL_MS : false),
  });

  if (data && uploaded && !asShot) return { turntable: finishedTurntable(data), note: null };

  function note() {
    if (asShot) return null;
    if (!uploaded) return 'These are the photos as shot. The background and alignment follow after upload.';
    if (lap.some((frame) => frame?.analysisFailed))
      return 'The car could not be cut out, so there is no preview. Save to try again.';
    if (error) return `The preview could not be made. ${error.message}`;
    const done = lap.filter((frame) => frame?.previewUrl).length;
    return done < lap.length
      ? `Cutting out the car for a preview: ${done} of ${lap.length}. You can save without waiting.`
      : null;
  }
  return { turntable: originalTurntable(vehicle), note: note() };
}
