import { parseSettings } from '../../../src/domain/settings/parseSettings';

test('a fresh install has the defaults', () => {
  expect(parseSettings(null)).toEqual({
    mapStyle: 'standard',
    markerFilter: 'all',
    diagnosticsEnabled: true,
    lastCamera: null,
    lastBackupAt: null,
    backupReminderDismissedAt: null,
  });
});

test('valid values are kept', () => {
  const settings = {
    mapStyle: 'aerial',
    markerFilter: 'visited',
    diagnosticsEnabled: true,
    lastCamera: { lat: 35, lng: 135, zoom: 13 },
    lastBackupAt: '2026-01-01T00:00:00.000Z',
    backupReminderDismissedAt: '2026-02-01T00:00:00.000Z',
  };

  expect(parseSettings(JSON.stringify(settings))).toEqual(settings);
});

test('an invalid value resets only its own setting', () => {
  expect(
    parseSettings('{"mapStyle":"3d","lastCamera":{"lat":35},"markerFilter":"visited"}')
  ).toMatchObject({ mapStyle: 'standard', lastCamera: null, markerFilter: 'visited' });
});

test.each(['', '{"mapSty', 'null', '[]', '{"diagnosticsEnabled":"yes"}'])(
  'the unreadable settings %j turn diagnostics off',
  (storedJson) => {
    expect(parseSettings(storedJson).diagnosticsEnabled).toBe(false);
  }
);
