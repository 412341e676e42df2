import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { dependencies } from '../../../package.json';

const linked = JSON.parse(execFileSync('npx', ['react-native', 'config'])).dependencies;
const nativeLibraries = Object.keys(dependencies)
  .filter(name => name !== 'react-native')
  .filter(name => readdirSync(`node_modules/${name}`).includes('android'));

test.each(nativeLibraries)('%s is linked on both platforms', name => {
  expect(linked[name].platforms).toMatchObject({
    ios: { podspecPath: expect.any(String) },
    android: { packageInstance: expect.any(String) },
  });
});

test('nothing else is linked', () => {
  expect(Object.keys(linked).sort()).toEqual(nativeLibraries.sort());
});
