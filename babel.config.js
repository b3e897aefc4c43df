const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // React Compiler must run first, on the original source.
  plugins: ['babel-plugin-react-compiler', 'react-native-worklets/plugin'],
  overrides: [
    {
      // The plugin also rewrites `process.env`, so it must not run on libraries.
      test: fileName => fileName === path.join(__dirname, 'index.js'),
      plugins: [
        [
          'module:react-native-dotenv',
          {allowlist: ['API_BASE_URL'], quiet: true},
        ],
      ],
    },
  ],
};
