/** `npm run catalog -- …`: runs a `flask catalog` command. */
import { spawnFlask, waitForExit } from './flask';

// npm runs scripts in the repository root. Relative paths refer to where the user ran npm.
const command = spawnFlask(['catalog', ...process.argv.slice(2)], { cwd: process.env.INIT_CWD });

// The terminal sends Ctrl-C to the command too, which needs a moment to publish its progress.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => command.kill());

void waitForExit(command).then((exitCode) => process.exit(exitCode));
