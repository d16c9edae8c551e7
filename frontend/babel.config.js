module.exports = (api) => {
  api.cache(true);
  return {
    presets: [
      // zustand's middleware uses import.meta, which blanks the web page unless it is rewritten.
      ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
      'nativewind/babel',
    ],
  };
};
