import type { Caller } from '../auth/access.ts';
import { passFor } from '../auth/passes.ts';
import type { Needs } from '../services.ts';

export type MediaLink = (bundle: string, file: string) => string;

export const tourUrl = (publicUrl: string, slug: string) => `${publicUrl}/tours/${slug}`;

export const publicMedia =
  (publicUrl: string, slug: string): MediaLink =>
  (bundle, file) =>
    `${tourUrl(publicUrl, slug)}/media/${bundle}/${file}`;

/** Addresses for one caller. Those of private files carry that caller's pass. */
export function linksFor({ settings, keyring }: Needs<'settings' | 'keyring'>, caller: Caller) {
  const signed = (path: string, scope: string) =>
    `${settings.PUBLIC_URL}${path}?pass=${passFor(keyring, caller.credentialId, scope)}`;
  return {
    tour: (slug: string) => tourUrl(settings.PUBLIC_URL, slug),
    media: (bundle: string, file: string) => signed(`/media/${bundle}/${file}`, bundle),
    render: (id: string) => signed(`/renders/${id}/file`, id),
    spinPreview: (id: string, index: number) => signed(`/vehicles/${id}/spin/preview/${index}`, id),
  };
}

export type Links = ReturnType<typeof linksFor>;
