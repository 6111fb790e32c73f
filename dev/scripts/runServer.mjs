// Runs `python -m dev ARGUMENTS` in the server's virtual environment.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';

if (!existsSync('server/.venv/bin/fanfare')) {
  console.error("Install the server's packages first: poetry -C server install");
  process.exit(1);
}

const server = spawn('.venv/bin/python', ['-m', 'dev', ...process.argv.slice(2)], {
  cwd: 'server',
  stdio: 'inherit',
});
server.on('exit', exitCode => process.exit(exitCode ?? 1));
