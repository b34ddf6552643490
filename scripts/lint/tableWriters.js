import { sep } from 'node:path';

const WRITING_METHOD = /^(insertInto|updateTable|deleteFrom|mergeInto)$/;
// An upsert's "do update set" and a lock's "for update" name no table.
const WRITING_SQL =
  /\b(?:insert\s+into|delete\s+from|merge\s+into|truncate(?:\s+table)?|update(?=\s+"?\w+"?(?:\s+(?:as\s+)?\w+)?\s+set\b)(?!\s+set\b))\s+"?(\w+)/gi;

/**
 * Takes each feature's tables, by its folder. Only that feature may write them, in Kysely or in raw
 * SQL, and never from a `queries.ts`. A feature that has no tables only reads.
 * @type {import('eslint').Rule.RuleModule}
 */
export const tableWriters = {
  meta: {
    schema: [{ type: 'object' }],
    messages: {
      foreign:
        'Only features/{{ writer }} writes {{ table }}. Call it instead.',
      unlisted:
        'No feature is listed as the writer of {{ table }}. Name one in eslint.config.js.',
      unnamed: 'Name the table here, so that its writer can be checked.',
      inQueries: 'Queries only read. Give this write a file of its own.',
    },
  },
  create(context) {
    const [tablesByFeature] = /** @type {[Record<string, string[]>]} */ (
      context.options
    );
    const path = context.filename.split(sep);
    const feature = path[path.lastIndexOf('features') + 1];

    /** @type {(node: import('estree').Node, table: string) => void} */
    function check(node, table) {
      const writer = Object.keys(tablesByFeature).find((name) =>
        tablesByFeature[name]?.includes(table),
      );
      if (!writer)
        context.report({ node, messageId: 'unlisted', data: { table } });
      else if (writer !== feature)
        context.report({ node, messageId: 'foreign', data: { writer, table } });
      else if (path.at(-1) === 'queries.ts')
        context.report({ node, messageId: 'inQueries' });
    }

    return {
      CallExpression(node) {
        const { callee, arguments: args } = node;
        if (
          callee.type !== 'MemberExpression' ||
          callee.property.type !== 'Identifier' ||
          !WRITING_METHOD.test(callee.property.name)
        )
          return;
        if (args[0]?.type !== 'Literal')
          context.report({ node, messageId: 'unnamed' });
        else check(node, String(args[0].value).replace(/ as .*/, ''));
      },
      TaggedTemplateExpression(node) {
        const text = node.quasi.quasis.map(({ value }) => value.raw).join('_');
        for (const [, table = ''] of text.matchAll(WRITING_SQL))
          check(node, table);
      },
    };
  },
};
