import { join } from 'node:path';

export const samplePath = (name: string) => join(import.meta.dirname, name);

const numbered = (index: number) => String(index).padStart(3, '0');

export const framePath = (set: 'lap' | 'cabin', index: number) => samplePath(`${set}/${numbered(index)}.jpg`);
export const maskPath = (index: number) => samplePath(`lap/masks/${numbered(index)}.png`);
