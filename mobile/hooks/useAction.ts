import { hashKey, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/** Something that a button starts: `busy` while it runs, and a toast if it fails. */
export function useAction<Input = void>(action: (input: Input) => Promise<unknown>) {
  const pendingInputHash = useRef<string | null>(null);
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (input: Input) => action(input),
    onSettled: () => {
      pendingInputHash.current = null;
    },
  });

  function run(input: Input) {
    // The second press of a double tap can arrive before `busy` has rendered.
    const inputHash = hashKey([input]);
    if (inputHash === pendingInputHash.current) return;
    pendingInputHash.current = inputHash;
    mutate(input);
  }

  return { run, busy: isPending, input: isPending ? variables : undefined };
}
