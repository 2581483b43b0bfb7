// Jest cannot run `import()`, so in tests what the app loads on demand is required.
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get('callee').isImport()) return;
      const [path] = call.node.arguments;
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${path}))`);
    },
  },
});
