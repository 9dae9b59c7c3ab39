const { execFileSync } = require('node:child_process');
const { dirname } = require('node:path');

/** Metro and Jest both call this as they start, so nobody has to build the assets by hand. */
module.exports = function buildAssets() {
  for (const script of ['scripts/buildContent.js', 'scripts/buildFonts.js']) {
    execFileSync(process.execPath, [script], { cwd: dirname(__dirname), stdio: 'inherit' });
  }
};
