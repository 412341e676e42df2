import { cpSync, rmSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { BASE_STYLES } from './src/styles/base';

rmSync('dist', { recursive: true, force: true });
cpSync('public', 'dist', { recursive: true });
cpSync('../scripts/phone/icon.svg', 'dist/icon.svg');

// Splitting keeps Mapbox, which is most of the weight, out of the script that every visit loads.
buildSync({
  entryPoints: ['src/tripView.ts'],
  outdir: 'dist/assets',
  bundle: true,
  splitting: true,
  minify: true,
  format: 'esm',
  target: 'es2020',
});

buildSync({
  stdin: { contents: BASE_STYLES, loader: 'css' },
  outfile: 'dist/assets/base.css',
  minify: true,
});

for (const file of ['mapbox-gl.css', 'mapbox-gl-csp-worker.js']) {
  cpSync(require.resolve(`mapbox-gl/dist/${file}`), `dist/assets/${file}`);
}
