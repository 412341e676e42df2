import { readFileSync } from 'node:fs';
import type { BuildOptions } from 'esbuild';

/** A deploy installs only what functions/package.json lists, so everything else is bundled. */
export function functionsBundle(entry: string, outfile: string): BuildOptions {
  const { dependencies } = JSON.parse(readFileSync('functions/package.json', 'utf8'));
  return {
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    tsconfig: 'functions/tsconfig.json',
    external: Object.keys(dependencies),
  };
}

export const RELEASE_BUNDLE = functionsBundle('functions/src/index.ts', 'functions/lib/index.js');
