import type { Storage } from '@/device/types';

const FORMAT = 1;

/** JSON values under one prefix, each written whole with its format. One in another format is left untouched. */
export class Records<Value> {
  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
  ) {}

  async get(id: string): Promise<Value | null> {
    const text = await this.storage.get(`${this.prefix}/${id}`);
    if (text === null) return null;
    const { format, value } = JSON.parse(text) as { format: number; value: Value };
    return format === FORMAT ? value : null;
  }

  /** `complete` is false when some are in a format that this version cannot read. */
  async all() {
    const keys = (await this.storage.keys()).filter((key) => key.startsWith(`${this.prefix}/`));
    const read: (Value | null)[] = await Promise.all(
      keys.map((key) => this.get(key.slice(this.prefix.length + 1))),
    );
    const values = read.filter((value) => value !== null);
    return { values, complete: values.length === read.length };
  }

  set(id: string, value: Value) {
    return this.storage.set(`${this.prefix}/${id}`, JSON.stringify({ format: FORMAT, value }));
  }

  remove(id: string) {
    return this.storage.remove(`${this.prefix}/${id}`);
  }
}
