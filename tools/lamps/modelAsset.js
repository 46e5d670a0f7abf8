// Outside a bundler, importing the model gives its path, which the stand-in for the phone's runtime then reads.
require.extensions['.tflite'] = (module, file) => {
  module.exports = file;
};
