import type { NewRender, RenderJob } from '@lotlap/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { toast } from '@/components/Toaster';
import { RENDER_POLL_MS } from '@/constants/timing';
import { useServices } from '@/context/ServicesContext';
import type { LotVehicle } from '@/sync/lot';
import { useAction } from './useAction';

export const isWorking = ({ state }: RenderJob) => state === 'queued' || state === 'running';

export function useRenders({ id, updatedAt, spin }: LotVehicle) {
  const { api } = useServices();
  const client = useQueryClient();
  const queryKey = ['renders', id, updatedAt];
  const { data = [] } = useQuery({
    queryKey,
    queryFn: () => api.renders.list(id),
    enabled: Boolean(spin?.pictures),
    placeholderData: (previous) => previous,
  });
  const start = useAction(async (render: NewRender) => {
    const job = await api.renders.start(id, render);
    const sameExport = (other: RenderJob) =>
      other.format === job.format && other.resolution === job.resolution;
    await client.cancelQueries({ queryKey });
    client.setQueryData(['render', job.id], job);
    client.setQueryData<RenderJob[]>(queryKey, (jobs = data) => [
      job,
      ...jobs.filter((other) => !sameExport(other)),
    ]);
    toast.success(
      isWorking(job)
        ? 'Export started. Follow it under the export buttons.'
        : 'This export is listed under the export buttons.',
    );
  });
  return { jobs: data.filter(({ format }) => format !== 'pdf'), start };
}

/** Follows one job until it ends. */
export function useRender(listed: RenderJob) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['render', listed.id],
    queryFn: () => api.renders.get(listed.id),
    initialData: listed,
    staleTime: RENDER_POLL_MS,
    refetchInterval: ({ state }) => (state.data && isWorking(state.data) ? RENDER_POLL_MS : false),
  }).data;
}
