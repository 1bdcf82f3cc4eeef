const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

// SwiftShader provides WebGL for the map on a machine without a GPU.
const LAUNCH_ARGUMENTS = ['--enable-unsafe-swiftshader', '--disable-background-networking'];

function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (fs.existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Error(`CHROMIUM_PATH is ${CHROMIUM_PATH}, which does not exist`);
  }

  const executablePath = PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => fs.existsSync(candidatePath));
  if (executablePath) return executablePath;
  throw new Error(
    `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`
  );
}

/** Returns Playwright launch options for the Chromium found through CHROMIUM_PATH or PATH. */
function getChromiumLaunchOptions() {
  return { executablePath: findChromium(), args: LAUNCH_ARGUMENTS };
}

module.exports = { getChromiumLaunchOptions };
