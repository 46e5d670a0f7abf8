// An imported asset becomes its path, so that a double can read the real file.
module.exports = {
  process: (source, file) => ({
    code: `module.exports = ${JSON.stringify(file)};`,
  }),
};
