import { mkdir, writeFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { build, type BuildOptions } from 'esbuild';

// Files of earlier builds stay, for pages that are still open or cached.
const outdir = resolve(process.argv[2] ?? join(import.meta.dirname, 'dist'));
await mkdir(outdir, { recursive: true });

const shared: BuildOptions = {
  absWorkingDir: import.meta.dirname,
  outdir,
  bundle: true,
  minify: true,
  target: ['chrome104', 'firefox104', 'safari15.4'],
  logLevel: 'warning',
};

await build({ ...shared, entryPoints: ['src/embed.ts'], format: 'iife' });

const { metafile } = await build({
  ...shared,
  entryPoints: ['src/tour.ts'],
  entryNames: '[name]-[hash]',
  format: 'esm',
  splitting: true,
  loader: { '.woff2': 'file' },
  metafile: true,
});

const [script, { cssBundle, imports }] = Object.entries(metafile.outputs).find(
  ([, { entryPoint }]) => entryPoint === 'src/tour.ts',
)!;
const assets = {
  script: basename(script),
  imports: imports.filter(({ kind }) => kind === 'import-statement').map(({ path }) => basename(path)),
  style: basename(cssBundle!),
};
await writeFile(join(outdir, 'assets.json'), JSON.stringify(assets));
