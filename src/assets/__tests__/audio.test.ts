import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { FIRST_AID_CLIPS } from '../../i18n/en/firstAidTopics';
import spoken from '../audio/spoken.json';

const FOLDER = join(__dirname, '../audio/raw');

test('every first-aid step has a clip, and every clip a step', () => {
  expect(readdirSync(FOLDER).sort()).toEqual(
    Object.keys(FIRST_AID_CLIPS)
      .map(clip => `${clip}.mp3`)
      .sort(),
  );
});

test('no step has changed since `npm run build:audio` spoke it', () => {
  expect(spoken).toEqual(FIRST_AID_CLIPS);
});

test('the clips come to less than 3 MB', () => {
  const bytes = readdirSync(FOLDER).reduce(
    (sum, file) => sum + statSync(join(FOLDER, file)).size,
    0,
  );
  expect(bytes).toBeLessThan(3_000_000);
});
