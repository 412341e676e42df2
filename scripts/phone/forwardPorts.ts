// The local stack listens on this computer's 127.0.0.1. This makes it Android's 127.0.0.1 too.
import { execFileSync } from 'node:child_process';
import { DEV_PORTS } from '../../dev/addresses';

const { page, hosting, functions, auth, metro } = DEV_PORTS;

for (const port of [page, hosting, functions, auth, metro]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], { stdio: 'inherit' });
}
