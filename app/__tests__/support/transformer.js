const { createTransformer } = require('babel-jest');
const fs = require('node:fs');
const { join } = require('node:path');

const MOSTLY_UNUSED =
  /node_modules[\\/]react-native-(reanimated|gesture-handler|svg)[\\/]/;

/** Jest has no `import()`, with which the app loads a language. */
const importByRequire = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const [name] = call.node.arguments;
      call.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${name}))`,
      );
    },
  },
});

/** Compiling takes much of a first run, so skip what no test needs. */
function withLessWork(options) {
  const [preset] = options.presets;
  return {
    ...options,
    overrides: [
      { test: /node_modules/, sourceMaps: false, inputSourceMap: false },
      { test: /src[\\/]i18n/, plugins: [importByRequire] },
      // A module of these is loaded, and so compiled, only when it is first used.
      { test: MOSTLY_UNUSED, presets: [[preset, { lazyImports: () => true }]] },
    ],
  };
}

/**
 * babel-jest, with one cache for both phones. Jest keeps a cache for each project, and would compile
 * all of React Native twice. In tests, Babel's output differs only where a file reads `EXPO_OS`.
 */
exports.createTransformer = (presetOptions) => {
  const options = withLessWork(presetOptions);
  const forThisPhone = createTransformer(options);
  const forBothPhones = createTransformer({
    ...options,
    caller: { ...options.caller, platform: 'ios' },
  });

  function compile(source, path, context) {
    if (source.includes('EXPO_OS')) {
      return forThisPhone.process(source, path, context);
    }
    const folder = join(context.config.cacheDirectory, 'both-phones');
    const cached = join(
      folder,
      forBothPhones.getCacheKey(source, path, { ...context, configString: '' }),
    );
    if (context.config.cache && fs.existsSync(cached)) {
      return JSON.parse(fs.readFileSync(cached, 'utf8'));
    }
    const compiled = forBothPhones.process(source, path, context);
    // Renamed into place, so that another worker never reads half a file.
    fs.mkdirSync(folder, { recursive: true });
    fs.writeFileSync(`${cached}.${process.pid}`, JSON.stringify(compiled));
    fs.renameSync(`${cached}.${process.pid}`, cached);
    return compiled;
  }

  return { getCacheKey: forThisPhone.getCacheKey, process: compile };
};
