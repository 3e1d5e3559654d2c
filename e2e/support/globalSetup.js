const { buildWebApp } = require('./webBuild.js');

module.exports = function setUpSuite() {
  if (!process.env.E2E_SKIP_BUILD) {
    buildWebApp();
  }
};
