module.exports = (api) => {
  api.cache(true);
  // zustand/middleware uses import.meta, which blanks the web app unless it is transformed.
  return { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
};
