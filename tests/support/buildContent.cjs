const { execFileSync } = require('node:child_process');

module.exports = () =>
  execFileSync(process.execPath, ['scripts/buildContent.js'], { stdio: 'inherit' });
