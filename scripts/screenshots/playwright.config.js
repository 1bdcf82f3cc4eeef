const baseConfig = require('../../playwright.config');

const HEIGHTS_BY_WIDTH = { 320: 568, 390: 844, 430: 932 };

const projects = ['en', 'ja'].flatMap((locale) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    Object.entries(HEIGHTS_BY_WIDTH).map(([width, height]) => ({
      name: `${locale}-${colorScheme}-${width}`,
      use: {
        locale,
        colorScheme,
        viewport: { width: Number(width), height },
        deviceScaleFactor: 2,
      },
    }))
  )
);

for (const locale of ['en', 'ja']) {
  projects.push({
    name: `${locale}-large-text`,
    use: { locale, fontScale: 1.3, viewport: { width: 320, height: 693 }, deviceScaleFactor: 2 },
  });
}

module.exports = {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.js',
  fullyParallel: true,
  workers: 2,
  projects,
};
