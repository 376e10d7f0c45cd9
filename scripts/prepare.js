// npm runs this after every install in a checkout, and it is the only hook that runs when the
// package is installed from a git URL. Only the second needs a build, and there the install was
// started from another folder.
const { execSync } = require('node:child_process');
const { realpathSync } = require('node:fs');
const path = require('node:path');

const root = path.join(__dirname, '..');
const startedIn = realpathSync(process.env.INIT_CWD ?? root);

if (!(startedIn + path.sep).startsWith(root + path.sep)) {
  execSync('tsx scripts/build.ts', { cwd: root, stdio: 'inherit' });
}
