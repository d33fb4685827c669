import { useMutation } from '@tanstack/react-query';

/** Something that a button starts: `busy` while it runs, and a toast if it fails. */
export function useAction<Input = void>(action: (input: Input) => Promise<unknown>) {
  const { mutate, isPending, variables } = useMutation({ mutationFn: (input: Input) => action(input) });
  return { run: (input: Input) => mutate(input), busy: isPending, input: isPending ? variables : undefined };
}
