const DOMAIN = '<rootDir>/supabase/functions/_shared/domain';

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@domain/(.*)$': `${DOMAIN}/$1` },
  modulePathIgnorePatterns: ['<rootDir>/.local', '<rootDir>/dist'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/jest-setup.ts'],
};

const inNode = (displayName, testMatch) => ({
  ...shared,
  displayName,
  testMatch,
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual|escape-goat)'],
});

const onPhone = (platform, testPathIgnorePatterns = []) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns,
  testEnvironment: '<rootDir>/tests/phone/support/environment.js',
  setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/tests/phone/support/setup.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|supercluster|kdbush|escape-goat))',
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    inNode('unit', ['<rootDir>/{src,dev,supabase,tests/config}/**/*.test.ts']),
    inNode('api', ['<rootDir>/tests/api/**/*.test.ts']),
    onPhone('android'),
    // The outbox has no code that differs by platform, and this test is the longest.
    onPhone('ios', ['outbox-schedules']),
    { ...onPhone('android'), displayName: 'load', testMatch: ['<rootDir>/tests/load/*.test.ts'] },
  ],
};
