import {
  cpSync,
  mkdtempSync,
  openSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '../../domain/time';
import { DEV_HOST, DEV_PROJECT } from '../addresses';
import { freePort } from './ports';
import { requireTool, startChild, type Child, type OnStop } from './processes';

const TIME_TO_START = 3 * MINUTE;

/** Without this, Google's client libraries look for a cloud metadata server. */
const OUTSIDE_THE_CLOUD = { METADATA_SERVER_DETECTION: 'none' };

type EmulatorPorts = { auth: number; firestore: number; functions?: number; hosting?: number };

export interface Emulators extends Child {
  logFile: string;
  /** Points the Admin SDK of another process at these emulators. */
  environment: Record<string, string>;
}

/** A Firebase project folder for one run, so that runs side by side share nothing. */
export function createProjectFolder(onStop: OnStop): string {
  requireTool('firebase', 'the Firebase CLI 14.27 (npm install -g firebase-tools@14.27.0)');
  requireTool('java', 'Java 17 or later, which the Firestore emulator runs on');
  const folder = mkdtempSync(join(tmpdir(), 'due-ashore-'));
  onStop(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  return folder;
}

/** The deployed configuration, with the ports added. */
async function writeConfig(folder: string, ports: EmulatorPorts): Promise<void> {
  const internal = {
    hub: await freePort(),
    logging: await freePort(),
    eventarc: await freePort(),
    tasks: await freePort(),
  };
  const addresses = Object.entries({ ...ports, ...internal }).map(([name, port]) => [
    name,
    { host: DEV_HOST, port },
  ]);
  const emulators = {
    ...Object.fromEntries(addresses),
    ui: { enabled: false },
    singleProjectMode: false,
  };
  emulators.firestore.websocketPort = await freePort();

  const deployed = JSON.parse(readFileSync('firebase.json', 'utf8'));
  writeFileSync(join(folder, 'firebase.json'), JSON.stringify({ ...deployed, emulators }));
  for (const file of [deployed.firestore.rules, deployed.firestore.indexes])
    cpSync(file, join(folder, file));
}

export async function startEmulators(
  folder: string,
  ports: EmulatorPorts,
  onStop: OnStop,
): Promise<Emulators> {
  await writeConfig(folder, ports);
  const logFile = join(folder, 'emulators.log');
  const log = openSync(logFile, 'a');
  const only = Object.keys(ports).join(',');
  const child = startChild(
    'firebase',
    ['emulators:start', '--project', DEV_PROJECT, '--only', only],
    {
      cwd: folder,
      stdio: ['ignore', log, log],
      env: {
        ...process.env,
        ...OUTSIDE_THE_CLOUD,
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        NO_UPDATE_NOTIFIER: '1',
        // The CLI keeps one file a project id there, which two runs would fight over.
        TMPDIR: folder,
      },
    },
  );
  onStop(child.stop);

  const deadline = Date.now() + TIME_TO_START;
  const output = (): string => readFileSync(logFile, 'utf8');
  while (!output().includes('All emulators ready')) {
    if (!child.isRunning() || Date.now() > deadline)
      throw new Error(`${output()}\nThe emulators did not start.`);
    await sleep(200);
  }

  const environment = {
    ...OUTSIDE_THE_CLOUD,
    FIRESTORE_EMULATOR_HOST: `${DEV_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${DEV_HOST}:${ports.auth}`,
  };
  return { ...child, logFile, environment };
}
