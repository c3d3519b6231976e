const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = ['react-redux', '@reduxjs/toolkit', 'immer', '@shopify/flash-list', 'gifted-charts-core'];

const sharedConfig = {
    resolver: 'react-native-worklets/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts', '<rootDir>/test'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`)),
};

module.exports = {
    // With a cold transform cache, the first screen test of a file takes tens of seconds.
    testTimeout: 120_000,
    projects: [
        { ...sharedConfig, preset: 'jest-expo/ios', testMatch: ['**/__tests__/**/*.test.{ts,tsx}'] },
        { ...sharedConfig, preset: 'jest-expo/android', testMatch: ['**/__tests__/**/*.acceptance.test.tsx'] },
    ],
};
