// npm runs this for a pack or an install from git, which need the built app, and also for an
// install in the checkout itself, which does not.
import { execSync } from 'node:child_process';

const command = process.env.npm_command;
const isOwnInstall =
  process.env.INIT_CWD === process.cwd() && command !== 'pack' && command !== 'publish';

if (!isOwnInstall) execSync('npm run build:web', { stdio: ['ignore', 2, 2] });
