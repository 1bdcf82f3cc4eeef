const baseConfig = require('../../playwright.config');

const { webServer } = baseConfig;

module.exports = {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.timing.js',
  webServer: { ...webServer, command: `${webServer.command} --no-dev` },
};
