const path = require('node:path');

// The app's modules load at first use, as they do under Metro's inline requires. A test therefore
// loads only the code that it runs.
module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      include: path.join(__dirname, '../src'),
      exclude: /\.test\.js$/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
