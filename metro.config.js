const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

// Every release build, on both platforms, creates its bundle through this file.
if (process.env.NODE_ENV === 'production' && !/^https:\/\/\w/.test(apiUrl)) {
  throw new Error(`A release build needs an https:// EXPO_PUBLIC_API_URL, but it is ${apiUrl}`);
}

module.exports = getDefaultConfig(__dirname);
