const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Without the repository root in `watchFolders`, Metro silently ignores edits in `src/`.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.resolve(__dirname, '..')] };
