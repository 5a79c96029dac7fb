// Prepares the database, then runs the API, Metro and the preview until Ctrl-C.
import concurrently from 'concurrently';

import { runPythonModule, SERVER_DIRECTORY } from './server.mjs';

const host = process.env.API_HOST ?? '127.0.0.1';

runPythonModule(['dev.prepare']);
console.log(`API          http://${host}:8000
Metro        http://${host}:8081
Preview      http://127.0.0.1:5173
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      cwd: SERVER_DIRECTORY,
      command: `.venv/bin/python -m uvicorn dev.main:app --host ${host} --port 8000 --reload --reload-dir app --reload-dir dev`,
    },
    {
      name: 'metro',
      command: `react-native start --host ${host} --port 8081 --no-interactive`,
    },
    { name: 'preview', command: 'vite --clearScreen false' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

// Each process has already printed why it stopped.
result.catch(() => process.exit(1));
