export type Call = { module: string; name: string; args: unknown[] };
export type Answer = { value: unknown } | { refused: 'unreadable' | 'too_large'; message: string };

/** A Buffer crosses threads as a bare Uint8Array. This makes it a Buffer again, without a copy. */
export function reviveBuffers(value: unknown): unknown {
  if (value instanceof Uint8Array) return Buffer.from(value.buffer, value.byteOffset, value.byteLength);
  if (Array.isArray(value)) return value.map(reviveBuffers);
  if (value?.constructor?.name !== 'Object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, reviveBuffers(field)]));
}

export async function answerCall({ module, name, args }: Call): Promise<Answer> {
  const functions: Record<string, (...args: unknown[]) => unknown> = await import(module);
  try {
    return { value: await functions[name]!(...args.map(reviveBuffers)) };
  } catch (error) {
    // An error loses its class and its fields on the way to another thread.
    const { code, message } = error as { code?: string; message: string };
    if (code === 'unreadable' || code === 'too_large') return { refused: code, message };
    throw error;
  }
}
