/** State kept outside React, which `useSyncExternalStore` can follow. */
export class Observable {
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  protected notify() {
    for (const listener of [...this.listeners]) listener();
  }
}
