import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type Html, type Manifest, markup } from '@lotlap/domain';
import { tourBody, tourHead } from './tour.ts';

type Page = { html: string; csp: string };

/** The file names that the viewer's build wrote. */
type Assets = { script: string; imports: string[]; style: string };

const UNLISTED = markup`<meta name="robots" content="noindex">`;

const UNAVAILABLE = markup`<main class="notice">
<svg viewBox="0 0 64 36" aria-hidden="true"><path d="M12 26H7a3 3 0 0 1-3-3v-4l3-9a4 4 0 0 1 4-3h21a9 9 0 0 1 6 2l7 6 11 2a5 5 0 0 1 4 5v1a3 3 0 0 1-3 3h-4M22 26h21M13 15h24"/><circle cx="17" cy="26" r="5"/><circle cx="48" cy="26" r="5"/></svg>
<h1>Tour unavailable</h1>
<p>This vehicle may have been sold. Ask the dealer about it, or about others like it.</p>
</main>`;

/** With no `frame-ancestors`, any site may embed the page. It loads from this server alone. */
const policyFor = (publicUrl: string) =>
  [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "font-src 'self'",
    `img-src 'self' ${publicUrl} blob: data:`,
    `connect-src 'self' ${publicUrl}`,
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');

export async function loadTourPages(viewerDir: string, publicUrl: string) {
  const assets: Assets = JSON.parse(await readFile(join(viewerDir, 'assets.json'), 'utf8'));
  const csp = policyFor(publicUrl);
  const style = markup`<link rel="stylesheet" href="/viewer/${assets.style}">`;
  const scripts = [
    markup`<script type="module" src="/viewer/${assets.script}"></script>`,
    assets.imports.map((name) => markup`<link rel="modulepreload" href="/viewer/${name}">`),
  ];

  const page = (head: Html, body?: Html): Page => ({
    csp,
    html: markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
${head}
</head>
<body>${body}</body>
</html>`.markup,
  });

  return {
    tour: (manifest: Manifest) =>
      page(markup`${style}${scripts}${tourHead(manifest, publicUrl)}`, tourBody(manifest)),
    unavailable: () => page(markup`<title>Tour unavailable</title>${UNLISTED}${style}`, UNAVAILABLE),
    blank: () => page(markup`<title>No tour</title>${UNLISTED}`),
  };
}
