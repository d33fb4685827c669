import type { Api, ApiFactory } from '@/api/types';
import { PROBE_INTERVAL_MS } from '@/constants/timing';
import type { Network } from '@/device/types';
import type { Clock } from '@/utils/clock';
import { Observable } from '@/utils/observable';

type Credentials = { token: string; onRefused: () => void };

/**
 * The API, and whether it answers. One bar of signal still counts as connected, so the device's word is
 * only a hint: the server's replies decide.
 */
export class Connection extends Observable {
  readonly api: Api;
  online = true;
  wifi = false;
  private credentials: Credentials | null = null;
  private cancelProbe = () => {};

  constructor(
    createApi: ApiFactory,
    private readonly clock: Clock,
  ) {
    super();
    this.api = createApi({
      token: () => this.credentials?.token ?? null,
      onUnauthorised: () => this.credentials?.onRefused(),
      onReachable: (reachable) => this.setOnline(reachable),
    });
  }

  authorise(credentials: Credentials | null) {
    this.credentials = credentials;
  }

  follow(network: Network) {
    const stop = network.watch(({ connected, wifi }) => {
      this.wifi = wifi;
      if (!connected) this.setOnline(false);
      if (!this.online) void this.probe();
      this.notify();
    });
    return () => {
      stop();
      this.cancelProbe();
    };
  }

  /** Any reply will do, a refusal included. */
  async probe() {
    await this.api.auth.account().catch(() => undefined);
    return this.online;
  }

  private setOnline(online: boolean) {
    this.cancelProbe();
    if (!online) this.cancelProbe = this.clock.after(PROBE_INTERVAL_MS, () => void this.probe());
    if (online === this.online) return;
    this.online = online;
    this.notify();
  }
}
