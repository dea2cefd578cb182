const babelJest = require('babel-jest');
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const hashOf = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');

const SET_UP = hashOf(
  ...[__filename, '../../babel.config.js', '../../package-lock.json'].map(file =>
    readFileSync(path.resolve(__dirname, file)),
  ),
);

/** Compiles as Metro does for Hermes, and only once for both phones: that takes over a minute. */
exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    plugins: ['@babel/plugin-transform-dynamic-import'],
  });

  // Outside production, this variable is all that Expo's preset compiles differently for each.
  const getCacheKey = (source, file) =>
    hashOf(SET_UP, file, source, source.includes('EXPO_OS') && platform);

  function compile(source, file, options) {
    const { code, map } = babel.process(source, file, options);
    // Jest has the map already, and every launch would read and keep this copy.
    return { code: code.replace(/\n\/\/# sourceMappingURL=data:.*$/, ''), map };
  }

  return {
    getCacheKey,
    process(source, file, options) {
      const folder = path.join(options.config.cacheDirectory, 'both-phones');
      const saved = path.join(folder, getCacheKey(source, file));
      if (existsSync(saved)) return JSON.parse(readFileSync(saved, 'utf8'));

      const compiled = compile(source, file, options);
      mkdirSync(folder, { recursive: true });
      // Another worker may be reading it.
      writeFileSync(`${saved}.${process.pid}`, JSON.stringify(compiled));
      renameSync(`${saved}.${process.pid}`, saved);
      return compiled;
    },
  };
};
