import { dirname, relative, resolve, sep } from 'node:path';

/**
 * The floor that holds a path, counted from the top, or -1.
 * @param {string[][]} floors
 * @param {string} path from the root of the floors
 * @returns {{ level: number, name: string }}
 */
function floorOf(floors, path) {
  const stem = path.replace(/(\.web)?\.[jt]sx?$/, '');
  /** @param {string} name */
  const holds = (name) => stem === name || stem.startsWith(`${name}/`);
  const level = floors.findIndex((floor) => floor.some(holds));
  return { level, name: floors[level]?.find(holds) ?? dirname(path) };
}

/**
 * Takes `{ root, floors }`: a folder, and its folders and files from high to low. Each may import
 * from itself and from lower floors, and whatever is not listed is an error.
 * @type {import('eslint').Rule.RuleModule}
 */
export const floors = {
  meta: {
    schema: [{ type: 'object', required: ['root', 'floors'] }],
    messages: {
      unlisted:
        '{{ path }} is on no floor. Add it to the list in eslint.config.js, on the lowest line that serves it.',
      upwards: '{{ from }} may not import {{ to }}, which is not below it.',
    },
  },
  create(context) {
    const [{ root, floors }] =
      /** @type {[{ root: string, floors: string[][] }]} */ (context.options);
    /** @param {string} file */
    const fromRoot = (file) =>
      relative(resolve(context.cwd, root), file).replaceAll(sep, '/');
    const path = fromRoot(context.filename);
    const own = floorOf(floors, path);
    if (own.level < 0) {
      return {
        Program: (node) =>
          context.report({ node, messageId: 'unlisted', data: { path } }),
      };
    }

    /** @param {{ source?: import('estree').Node | null }} statement */
    function check({ source }) {
      if (source?.type !== 'Literal' || !String(source.value).startsWith('.'))
        return;
      const target = fromRoot(
        resolve(dirname(context.filename), String(source.value)),
      );
      const other = floorOf(floors, target);
      if (target.startsWith('..') || other.name === own.name) return;
      if (other.level > own.level) return;
      context.report({
        node: source,
        messageId: 'upwards',
        data: { from: own.name, to: other.name },
      });
    }

    return {
      ImportDeclaration: check,
      ImportExpression: check,
      ExportAllDeclaration: check,
      ExportNamedDeclaration: check,
    };
  },
};
