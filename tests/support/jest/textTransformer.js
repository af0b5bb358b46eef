/** Makes a text file importable as a string. */
module.exports = {
  process: (sourceText) => ({ code: `module.exports = ${JSON.stringify(sourceText)};` }),
};
