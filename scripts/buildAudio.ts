// Speaks every first-aid step into an MP3. Needs festival, its festvox-us-slt-hts voice, and lame.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { FIRST_AID_CLIPS } from '../src/i18n/en/firstAidTopics';

const FOLDER = 'src/assets/audio';
const VOICE = '(voice_cmu_us_slt_arctic_hts)';
/** The voice peaks at 0.7 of full scale, and has to carry over wind and an engine. */
const GAIN = '1.35';
const SAMPLES_PER_SECOND = 32_000;
/** A second and a half of 16-bit silence, as a breath before the clip loops. */
const GAP = Buffer.alloc(SAMPLES_PER_SECOND * 3);

function speak(text: string, file: string): void {
  const speech = execFileSync(
    'text2wave',
    ['-eval', VOICE, '-otype', 'raw', '-F', String(SAMPLES_PER_SECOND)],
    { input: text, maxBuffer: Infinity },
  );
  const rawMono = ['-r', '-s', String(SAMPLES_PER_SECOND / 1000), '-m', 'm'];
  execFileSync('lame', ['--quiet', ...rawMono, '--scale', GAIN, '-b', '40', '-', file], {
    input: Buffer.concat([speech, GAP]),
    stdio: 'pipe',
  });
}

rmSync(`${FOLDER}/raw`, { recursive: true, force: true });
mkdirSync(`${FOLDER}/raw`);
for (const [clip, text] of Object.entries(FIRST_AID_CLIPS))
  speak(text, `${FOLDER}/raw/${clip}.mp3`);
// A test compares this record with the steps, and so notices audio that has gone stale.
writeFileSync(`${FOLDER}/spoken.json`, `${JSON.stringify(FIRST_AID_CLIPS, null, 2)}\n`);
