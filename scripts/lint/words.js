const HAS_WORD = /\p{L}{2}/u;
/** "Try again", but not "Bearer " or "flex-start". */
const SENTENCE = /^\p{Lu}\p{Ll}+,? \p{Ll}/u;
const SHOWN_NAME =
  /^(label|title|subtitle|message|hint|text|placeholder|alt|error|aria-(label|valuetext)|(?!enterKey).+(Label|Title|Hint|Message|Reason))$/;
const SHOWS_ITS_ARGUMENT = /^(showToast|announce|useAnnouncement)$/;
const FOR_PROGRAMMERS = /^(\w*Error|DOMException|error|warn)$/;
const PASSES_ON =
  /^(Conditional|Logical|Binary|Array)Expression$|^JSXExpressionContainer$/;

/** @typedef {import('eslint').Rule.Node & Record<string, any>} Node */

/** @param {Node} call */
const calleeOf = (call) =>
  call.callee?.name ?? call.callee?.property?.name ?? '';

/**
 * @param {Node} node
 * @returns {boolean}
 */
function isShown(node) {
  const { parent } = /** @type {{ parent: Node }} */ (node);
  const type = /** @type {string} */ (parent.type);
  if (PASSES_ON.test(type)) {
    const isOnlyTested =
      parent.test === node || /[=<>]|in/.test(parent.operator ?? '');
    return !isOnlyTested && isShown(parent);
  }
  if (type === 'JSXAttribute')
    return SHOWN_NAME.test(
      /** @type {Record<string, any>} */ (parent).name.name,
    );
  if (SHOWS_ITS_ARGUMENT.test(calleeOf(parent)))
    return parent.arguments[0] === node;
  return type === 'JSXElement' || type === 'JSXFragment';
}

/**
 * Refuses words that people would read and no catalog holds, and words that are looked up before a language is chosen.
 * @type {import('eslint').Rule.RuleModule}
 */
export const words = {
  meta: {
    type: 'problem',
    schema: [],
    messages: {
      outside: 'Put "{{text}}" in the catalogs under i18n/.',
      tooEarly: 'This would stay in English. Call it inside a function.',
    },
  },
  create(context) {
    /**
     * @param {Node} node
     * @param {string} text
     */
    function check(node, text) {
      if (!HAS_WORD.test(text)) return;
      const isSentence =
        SENTENCE.test(text) &&
        !FOR_PROGRAMMERS.test(calleeOf(/** @type {Node} */ (node.parent)));
      if (isSentence || isShown(node))
        context.report({
          node,
          messageId: 'outside',
          data: { text: text.trim() },
        });
    }
    return {
      /** @param {Node} node */
      JSXText: (node) => check(node, node.value),
      Literal: (node) =>
        typeof node.value === 'string' && check(node, node.value),
      TemplateLiteral: (node) =>
        check(node, node.quasis.map(({ value }) => value.raw).join('_')),
      /** @param {Node} node */
      'CallExpression[callee.name="t"]:not(:function *)': (node) =>
        context.report({ node, messageId: 'tooEarly' }),
    };
  },
};
