// Node strips no types under node_modules, so the package ships JavaScript. dist/
// mirrors the checkout file by file, which keeps every relative path true.
import { cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import { transform } from 'esbuild';
import { ROOT } from './lib/paths.js';
import { filesUnder } from './lib/stamps.js';

const DIST = join(ROOT, 'dist');
const CORE = join(ROOT, 'core', 'src');

/** @param {string} file */
async function compile(file) {
  const { code } = await transform(await readFile(file, 'utf8'), {
    loader: 'ts',
    sourcefile: file,
    tsconfigRaw: { compilerOptions: { verbatimModuleSyntax: true } },
  });
  const core = relative(dirname(file), CORE).replaceAll(sep, '/');
  return code
    .replaceAll('"@frontline/core"', `"${core}/index.js"`)
    .replaceAll('"@frontline/core/catalog"', `"${core}/words/catalog.js"`)
    .replaceAll(/"(\.\.?\/[^"]+)\.ts"/g, '"$1.js"');
}

await rm(DIST, { recursive: true, force: true });
const sources = [CORE, join(ROOT, 'server', 'src')].flatMap((folder) =>
  filesUnder(folder, /\.(test|d)\.ts$/),
);
for (const file of sources) {
  const target = join(DIST, relative(ROOT, file));
  await mkdir(dirname(target), { recursive: true });
  if (file.endsWith('.ts')) {
    await writeFile(target.replace(/\.ts$/, '.js'), await compile(file));
  } else {
    await cp(file, target);
  }
}
for (const path of ['package.json', 'app/dist']) {
  await cp(join(ROOT, path), join(DIST, path), { recursive: true });
}
