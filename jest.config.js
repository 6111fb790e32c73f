const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@notifee',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map(platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev/testing'],
    clearMocks: true,
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  })),
};
