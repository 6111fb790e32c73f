const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

// Gradle and Xcode bundle through `expo export:embed`, which keeps a NODE_ENV from the shell.
const isBundling = process.argv.some(argument => ['export', 'export:embed'].includes(argument));

if (isBundling && !/^https:\/\/\w/.test(apiUrl)) {
  throw new Error(`A release build needs an https:// EXPO_PUBLIC_API_URL, but it is ${apiUrl}`);
}

// The address is inlined into cached modules, and Expo does not reset that cache in CI.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: String(apiUrl) };
