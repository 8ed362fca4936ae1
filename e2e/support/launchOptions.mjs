import {existsSync} from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath() {
  return process.env.PATH.split(path.delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
    .find(existsSync);
}

/** Without CHROMIUM_PATH or a Chromium on PATH, Playwright uses the one that it installed. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath(),
  args: ['--disable-background-networking', '--disable-component-update'],
};
