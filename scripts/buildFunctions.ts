import { buildSync } from 'esbuild';
import { RELEASE_BUNDLE } from './functionsBundle';

buildSync(RELEASE_BUNDLE);
