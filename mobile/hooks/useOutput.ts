import { toast } from '@/components/Toaster';
import { useServices } from '@/context/ServicesContext';
import type { Output } from '@/device/types';
import { useAction } from './useAction';

export function useOutput(output: Output) {
  const { outputs } = useServices().device;
  return {
    share: useAction(() => outputs.share(output)),
    save: useAction(async () => {
      const place = await outputs.save(output);
      if (place) toast.success(`Saved to ${place}`);
      else
        toast.warning('Photo access is off, so this cannot be saved to the phone. You can still share it.');
    }),
  };
}
