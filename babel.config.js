module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Metro handles import() by itself; Jest does not.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
