import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import { join } from 'node:path';
import { context, type BuildContext } from 'esbuild';
import express, { type Express } from 'express';
import { functionsBundle } from '../../scripts/functionsBundle';
import { DEV_HOST, DEV_PROJECT, DEV_REGION, type DEV_PORTS } from '../addresses';
import { sharedStateIn, type SharedState } from '../server/sharedState';
import { startCatcher } from './catcher';
import type { StackAddresses } from './client';
import { devControls } from './controls';
import { createProjectFolder, startEmulators, type Emulators } from './emulators';
import type { OnStop } from './processes';
import { startSweeper } from './sweeper';

type StackPorts = Omit<typeof DEV_PORTS, 'metro'>;

interface Stack {
  addresses: StackAddresses;
  emulators: Emulators;
  functionsBuild: BuildContext;
  state: SharedState;
  /** Has the dev controls. It is silent until `listen`, so an answer means that all is ready. */
  page: { app: Express; server: Server; listen(): Promise<unknown> };
}

function addressesOf(ports: StackPorts): StackAddresses {
  const url = (port: number): string => `http://${DEV_HOST}:${port}`;
  return {
    projectId: DEV_PROJECT,
    functionsUrl: `${url(ports.functions)}/${DEV_PROJECT}/${DEV_REGION}`,
    authUrl: url(ports.auth),
    siteUrl: url(ports.hosting),
    pageUrl: url(ports.page),
  };
}

async function buildFunctions(folder: string, onStop: OnStop): Promise<BuildContext> {
  const { dependencies } = JSON.parse(readFileSync('functions/package.json', 'utf8'));
  // The CLI insists on an engine, though the emulator runs on whichever Node is installed.
  const manifest = { main: 'index.js', engines: { node: '20' }, dependencies };
  mkdirSync(join(folder, 'functions'));
  writeFileSync(join(folder, 'functions/package.json'), JSON.stringify(manifest));

  const build = await context(
    functionsBundle('dev/server/index.ts', join(folder, 'functions/index.js')),
  );
  onStop(() => build.dispose());
  await build.rebuild();
  return build;
}

function buildSite(folder: string): void {
  execFileSync('npm', ['run', 'build', '-w', 'web']);
  cpSync('web/dist', join(folder, 'web/dist'), { recursive: true });
}

/** The whole server side: emulators, functions, Hosting, the SMTP catcher and the sweep timer. */
export async function startStack(
  ports: StackPorts,
  onStop: OnStop,
  mapboxToken?: string,
): Promise<Stack> {
  const addresses = addressesOf(ports);
  const folder = createProjectFolder(onStop);
  const state = sharedStateIn(folder);
  state.saveSettings({
    siteUrl: addresses.siteUrl,
    smtpPort: ports.smtp,
    mapboxToken,
    clockOffset: 0,
    push: 'ok',
  });

  const functionsBuild = await buildFunctions(folder, onStop);
  buildSite(folder);

  const catcher = await startCatcher(ports.smtp, state.addMessage);
  onStop(catcher.stop);
  const { auth, firestore, functions, hosting } = ports;
  const emulators = await startEmulators(folder, { auth, firestore, functions, hosting }, onStop);

  const sweeper = startSweeper(addresses.functionsUrl, state);
  onStop(sweeper.stop);
  // The emulators call themselves ready even when the functions have failed to load.
  await sweeper.advance(0).catch(() => {
    throw new Error(`${readFileSync(emulators.logFile, 'utf8')}\nThe functions did not load.`);
  });

  const app = express().use(devControls(state, catcher, sweeper));
  const server = createServer(app);
  const listen = (): Promise<unknown> => once(server.listen(ports.page, DEV_HOST), 'listening');
  return { addresses, emulators, functionsBuild, state, page: { app, server, listen } };
}
