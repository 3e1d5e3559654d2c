module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/faultInjection'],
  testMatch: ['**/*.faults.js'],
  testEnvironment: 'node',
  testTimeout: 120_000,
};
