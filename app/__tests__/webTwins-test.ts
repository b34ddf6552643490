import { globSync } from 'node:fs';
import { join } from 'node:path';

// Metro tries every `.ts` name before any `.tsx`, so the browser would get the phone's file.
test('no `.web.tsx` file has a `.ts` twin', () => {
  const files = globSync('**/*.{ts,tsx}', { cwd: join(__dirname, '../src') });
  const hidden = files.filter(
    (path) =>
      path.endsWith('.web.tsx') &&
      files.includes(path.replace(/\.web\.tsx$/, '.ts')),
  );
  expect(hidden).toEqual([]);
});
