module.exports = {
  swcrc: false,
  sourceMaps: 'inline',
  module: { type: 'commonjs' },
  jsc: {
    target: 'es2022',
    keepClassNames: true,
    parser: {
      syntax: 'ecmascript',
      decorators: true,
      decoratorsBeforeExport: true,
    },
    transform: { legacyDecorator: true },
  },
};
