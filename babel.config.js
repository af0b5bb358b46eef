module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // The SQLite migrations are imported as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
