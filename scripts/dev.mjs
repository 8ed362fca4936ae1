import {existsSync} from 'node:fs';
import concurrently from 'concurrently';
import {getPorts} from './ports.mjs';

if (!existsSync('server/.venv')) {
  console.error('server/.venv is missing. Run `poetry -C server install` first.');
  process.exit(1);
}

const ports = getPorts();
console.log(`Browser preview: http://127.0.0.1:${ports.preview}`);

const {result} = concurrently(
  [
    {name: 'server', cwd: 'server', command: '.venv/bin/python -m dev.main', prefixColor: 'blue'},
    {
      name: 'metro',
      command: `react-native start --port ${ports.metro} --no-interactive`,
      prefixColor: 'magenta',
    },
    {name: 'preview', command: 'vite --clearScreen false', prefixColor: 'green'},
  ],
  {killOthersOn: ['failure', 'success']},
);

// Each command has already printed its own error.
result.catch(() => {
  process.exitCode = 1;
});
