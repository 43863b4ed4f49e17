module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Metro handles `import()` itself; Jest needs it turned into `require`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
