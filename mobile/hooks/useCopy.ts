import { setStringAsync } from 'expo-clipboard';
import { toast } from '@/components/Toaster';
import { useAction } from './useAction';

export function useCopy(text: string) {
  const copy = useAction(async () => {
    if (!(await setStringAsync(text)))
      throw new Error('Could not copy. Select the text and copy it by hand.');
    toast.success('Copied');
  });
  return () => copy.run();
}
