import { screen } from '@testing-library/react-native';
import { queryRows } from '../support/actions';
import {
  createPickedPhoto,
  doublePressButton,
  emitEvent,
  enterText,
  getButton,
  getHeading,
  openCheckInForm,
  pressButton,
  queryButton,
  renderApp,
  restartApp,
  saveWithRating,
} from '../support/renderApp';

let services;

function listVisits() {
  return queryRows(services, 'SELECT rating, comment FROM visits');
}

beforeEach(async () => {
  services = await renderApp();
  await openCheckInForm();
});

describe('fields', () => {
  test('defaults to the current time in Japan', () => {
    expect(getButton('Date, Sat, Jan 9, 2027')).toBeOnTheScreen();
    expect(getButton('Time, 14:00')).toBeOnTheScreen();
  });

  test('stores an earlier date', async () => {
    await pressButton(/^Date/);
    await emitEvent(
      screen.getByTestId('date-time-picker'),
      'confirm',
      new Date('2019-05-01T03:00:00Z')
    );
    await saveWithRating();
    await pressButton('Done');

    expect(screen.getByLabelText('First visit: May 1, 2019')).toBeOnTheScreen();
  });

  test('requires a rating', async () => {
    await pressButton('Save');

    expect(screen.getByText('Choose a rating')).toBeOnTheScreen();
    expect(await listVisits()).toEqual([]);
  });

  test('clears the rating error once a star is chosen', async () => {
    await pressButton('Save');
    await pressButton('1 star');

    expect(screen.queryByText('Choose a rating')).not.toBeOnTheScreen();
  });

  test('accepts a comment of 500 code points', async () => {
    await enterText('Comment', '𠮷'.repeat(500));
    expect(screen.getByText('500/500')).toBeOnTheScreen();
    await saveWithRating();

    expect(await listVisits()).toEqual([{ rating: 4, comment: '𠮷'.repeat(500) }]);
  });

  test('rejects a comment of 501 code points', async () => {
    await enterText('Comment', 'あ'.repeat(501));
    await saveWithRating();

    expect(screen.getByText('Keep the comment to 500 characters')).toBeOnTheScreen();
    expect(await listVisits()).toEqual([]);
  });

  test('leaves the comment input uncontrolled, for IME composition', async () => {
    await enterText('Comment', 'らて');

    const { value, maxLength, defaultValue } = screen.getByLabelText('Comment').props;
    expect({ value, maxLength, defaultValue }).toEqual({ defaultValue: '' });
  });
});

describe('saving', () => {
  test('stores and celebrates one visit on a double tap', async () => {
    await pressButton('4 stars');

    await doublePressButton('Save');

    expect(await listVisits()).toEqual([{ rating: 4, comment: '' }]);
    expect(services.diagnostics.events.filter(({ name }) => name === 'visit_saved')).toHaveLength(
      1
    );
  });
});

describe('a failed save', () => {
  beforeEach(async () => {
    services.photoPicker.photos = [createPickedPhoto(services, 'latte')];
    await pressButton('Library');
    await enterText('Comment', 'Canal view');
    jest.spyOn(services.fileStorage, 'copyFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await saveWithRating();
  });

  test('says so and keeps the form', () => {
    expect(screen.getByText(/^The visit couldn't be saved/)).toBeOnTheScreen();
    expect(getButton('4 stars')).toBeSelected();
    expect(getButton('Remove photo 1')).toBeOnTheScreen();
  });

  test('leaves no partial visit', async () => {
    expect(await listVisits()).toEqual([]);
    expect(services.fileStorage.listPaths('photos')).toEqual([]);
  });

  test('stores everything on the next attempt', async () => {
    await pressButton('Save');

    expect(await listVisits()).toEqual([{ rating: 4, comment: 'Canal view' }]);
    expect(services.fileStorage.listPaths('photos')).toHaveLength(2);
  });
});

describe('leaving', () => {
  test('closes an unchanged form without a prompt', async () => {
    await pressButton('Close');

    expect(getButton('My location')).toBeOnTheScreen();
  });

  test('asks before discarding changes', async () => {
    await pressButton('4 stars');
    await pressButton('Close');

    expect(getHeading('Discard this check-in?')).toBeOnTheScreen();
  });

  test('keeps the changes on Keep editing', async () => {
    await pressButton('4 stars');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getButton('4 stars')).toBeSelected();
  });

  test('returns to the map on Discard', async () => {
    await pressButton('4 stars');
    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByLabelText('unvisited marker toyama-park')).toBeOnTheScreen();
  });
});

describe('after a restart', () => {
  test('reopens the draft', async () => {
    await pressButton('3 stars');
    await enterText('Comment', 'Canal view');

    await restartApp(services);

    expect(getButton('3 stars')).toBeSelected();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Canal view');
  });

  test('adds the photo that the camera took while the activity was destroyed', async () => {
    services.photoPicker.takePhoto = () => new Promise(() => {});
    await pressButton('Camera');
    services.photoPicker.pendingPhotos = [createPickedPhoto(services, 'latte')];

    await restartApp(services);
    await saveWithRating();
    await pressButton('Done');

    expect(getButton('Photo 1 of 1')).toBeOnTheScreen();
  });

  test('does not reopen a discarded draft', async () => {
    await pressButton('4 stars');
    await pressButton('Close');
    await pressButton('Discard');

    await restartApp(services);

    expect(queryButton('Save')).not.toBeOnTheScreen();
  });

  test('does not reopen a saved draft', async () => {
    await saveWithRating();

    await restartApp(services);

    expect(screen.getByLabelText('visited marker toyama-park')).toBeOnTheScreen();
  });

  test('does not reopen a form that was closed after a cancelled picker', async () => {
    await pressButton('Library');
    await pressButton('Close');

    await restartApp(services);

    expect(queryButton('Save')).not.toBeOnTheScreen();
  });
});
