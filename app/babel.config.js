/** Hermes cannot compile zip.js's `import(url)`, which only loads codecs that this app never registers. */
function withoutCodecImports({ template }) {
  return {
    visitor: {
      CallExpression(call, { filename }) {
        if (call.get('callee').isImport() && filename?.includes('@zip.js')) {
          call.replaceWith(template.expression.ast`Promise.reject(new Error('No such codec'))`);
        }
      },
    },
  };
}

module.exports = { presets: ['babel-preset-expo'], plugins: [withoutCodecImports] };
