const path = require('node:path');

// Shaped as a webpack configuration, the only form in which dependency-cruiser takes aliases.
module.exports = {
  resolve: {
    alias: {
      '@': path.join(__dirname, '../frontend/mobile/src'),
      '@database': path.join(__dirname, '../database'),
      '@test': path.join(__dirname, '../frontend/mobile/test'),
    },
  },
};
