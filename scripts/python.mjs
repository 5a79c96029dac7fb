// Usage: node scripts/python.mjs MODULE [ARGUMENT...]
import { runPythonModule } from './server.mjs';

runPythonModule(process.argv.slice(2));
