const flush = () => new Promise((resolve) => setImmediate(resolve));

/** Time that passes only when told to. */
export function testClock(now = Date.now()) {
  const timers = new Set<{ at: number; run: () => void }>();
  return {
    now: () => now,
    after(delayMs: number, run: () => void) {
      const timer = { at: now + delayMs, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Runs each timer that falls due, and lets its promises settle. */
    async advance(ms: number) {
      const end = now + ms;
      for (;;) {
        await flush();
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        now = next?.at ?? end;
        if (!next) return;
        timers.delete(next);
        next.run();
      }
    },
  };
}
