module.exports = {
  // React Compiler takes only the components that ask for it with 'use memo'.
  presets: [
    [
      'babel-preset-expo',
      { 'react-compiler': { compilationMode: 'annotation' } },
    ],
  ],
  env: {
    // Metro handles `import()` itself; Jest needs it turned into `require`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
