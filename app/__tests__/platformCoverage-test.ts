import { globSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const NAMES_A_PHONE = /'(ios|android)'|\b(ios|android):|EXPO_OS/;
const FILE_FOR_ONE_PHONE = /\.(ios|android)\.tsx?$/;

const read = (path: string) => readFileSync(path, 'utf8');
const filesIn = (folder: string) =>
  globSync('**/*.{ts,tsx}', { cwd: folder }).map((path) => join(folder, path));

test('each module that tells iOS from Android has a `describe` of its name in bothPhones/', () => {
  const tests = filesIn(join(__dirname, 'bothPhones')).map(read).join();
  const modules = filesIn(join(__dirname, '../src'))
    .filter(
      (path) => FILE_FOR_ONE_PHONE.test(path) || NAMES_A_PHONE.test(read(path)),
    )
    .map((path) => basename(path).split('.')[0]);

  expect(modules).not.toEqual([]);
  expect(
    modules.filter((name) => !tests.includes(`describe('${name}'`)),
  ).toEqual([]);
});
