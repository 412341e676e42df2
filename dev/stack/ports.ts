import getPort from 'get-port';
import { DEV_HOST } from '../addresses';

export function freePort(): Promise<number> {
  return getPort({ host: DEV_HOST });
}

export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ host: DEV_HOST, port })) !== port) {
      throw new Error(`Port ${port} (${name}) is in use. Stop what holds it, then try again.`);
    }
  }
}
