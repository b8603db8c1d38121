import ts from 'typescript';

const canBeTextOrNumber = type =>
  (type.isUnion() ? type.types : [type]).some(
    ({ flags, value }) =>
      flags & (ts.TypeFlags.String | ts.TypeFlags.Number) ||
      value === '' ||
      value === 0,
  );

/**
 * An ESLint rule against `text && <View />`. It reads types, because
 * eslint-plugin-react's rule would also refuse every boolean guard.
 */
export default {
  meta: {
    type: 'problem',
    messages: {
      leaks:
        'This guard can render "" or 0 outside a Text, which throws on a phone. Start it with !!.',
    },
  },
  create: context => ({
    'LogicalExpression[operator="&&"][right.type=/^JSX/], :matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]'({
      left,
    }) {
      const type = context.sourceCode.parserServices.getTypeAtLocation(left);
      if (canBeTextOrNumber(type))
        context.report({ node: left, messageId: 'leaks' });
    },
  }),
};
