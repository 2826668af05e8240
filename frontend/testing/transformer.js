// babel-jest, made quick. As it comes, it loads Babel's configuration for each of the thousand files that a
// test imports, even to find them in the cache, and it compiles each of them once for each platform.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join, relative } = require('node:path');

const CONFIG_FILE = require.resolve('../babel.config.js');
const TOOLS = [__filename, CONFIG_FILE, require.resolve('../../package-lock.json')];
// What babel-preset-expo compiles differently for each platform.
const NAMES_A_PLATFORM = /\bPlatform\b|\bEXPO_|codegenNative/;

const hashOf = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const toolsHash = hashOf(...TOOLS.map((file) => readFileSync(file)));

exports.createTransformer = ({ platform }) => {
  let babel;
  const compile = (...input) =>
    (babel ??= require('babel-jest').createTransformer({
      configFile: CONFIG_FILE,
      // Metro handles import() by itself; jest needs it turned into require().
      plugins: ['@babel/plugin-transform-dynamic-import'],
      caller: { name: 'metro', bundler: 'metro', platform },
    })).process(...input);

  const getCacheKey = (source, path, { config }) =>
    hashOf(toolsHash, relative(config.rootDir, path), source, NAMES_A_PLATFORM.test(source) && platform);

  function processOnce(source, path, options) {
    const folder = join(options.config.cacheDirectory, 'ras-compiled');
    const file = join(folder, getCacheKey(source, path, options));
    if (existsSync(file)) return JSON.parse(readFileSync(file));
    const compiled = compile(source, path, options);
    mkdirSync(folder, { recursive: true });
    // Another worker may be reading it.
    writeFileSync(`${file}.${process.pid}`, JSON.stringify(compiled));
    renameSync(`${file}.${process.pid}`, file);
    return compiled;
  }

  return { getCacheKey, process: processOnce };
};
