// Exports the iOS and Android bundles, and checks what they contain.
const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist/native';
const MAX_BYTECODE_BYTE_COUNT = 8_000_000;
// Playfair Display Bold and Ionicons.
const EXPECTED_FONT_COUNT = 2;
const DEVELOPMENT_SOURCE =
  /^\/(dev|test|scripts)\/|\/node_modules\/(maplibre-gl|react-native-web|sql\.js)\//;

function readJson(fileName) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

execSync(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  }
);

for (const [platform, { bundle, assets }] of Object.entries(
  readJson('metadata.json').fileMetadata
)) {
  const { sources } = readJson(`${bundle}.map`);
  const byteCount = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;

  assert.ok(sources.includes('/App.js'), `${platform}: expected sources relative to the project`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    []
  );
  assert.ok(byteCount < MAX_BYTECODE_BYTE_COUNT, `${platform}: byteCount is ${byteCount}`);
  assert.equal(fontCount, EXPECTED_FONT_COUNT, `${platform}: fontCount is ${fontCount}`);
  console.log(
    `${platform}: ${byteCount} bytes of bytecode, ${fontCount} fonts, no development code`
  );
}
