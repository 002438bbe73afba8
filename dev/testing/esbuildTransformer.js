const {transformSync} = require('esbuild');

/** Jest transformer for the Node project. It does not hoist `jest.mock`: pass fakes as arguments. */
module.exports = {
  process(sourceText, sourcePath) {
    return transformSync(sourceText, {
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      sourcemap: 'inline',
      sourcefile: sourcePath,
      supported: {'dynamic-import': false},
    });
  },
};
