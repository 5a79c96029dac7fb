// Runs the server's Python tools from its virtual environment.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(
  new URL('../server', import.meta.url),
);
const PYTHON = `${SERVER_DIRECTORY}/.venv/bin/python`;

/** Runs `python -m ...args`, and exits if that fails. */
export function runPythonModule(args) {
  if (!existsSync(PYTHON)) {
    console.error(
      'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.txt',
    );
    process.exit(1);
  }
  const { status } = spawnSync(PYTHON, ['-m', ...args], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
