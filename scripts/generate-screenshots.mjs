import {spawnSync} from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...areas] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run generate:screenshots -- OUTPUT_DIRECTORY [AREA...]');
  process.exit(2);
}

const {status} = spawnSync(
  'playwright',
  ['test', '--config', 'playwright.screenshots.config.mjs', ...areas],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: path.resolve(outputDirectory),
      // Only React's development build reports missing keys and invalid nesting.
      NODE_ENV: 'development',
    },
  },
);
process.exit(status ?? 1);
