import { screen } from '@testing-library/react-native';
import { createFakePhotoPicker } from '../../dev/fakes/fakePhotoPicker';
import {
  createPickedPhoto,
  doublePressButton,
  getButton,
  listLabels,
  openCheckInForm,
  pressButton,
  queryButton,
  renderApp,
  saveWithRating,
} from '../support/renderApp';

describe('with permission', () => {
  let services;

  function setPickedPhotos(contents, takenAt) {
    services.photoPicker.photos = contents.map((content) =>
      createPickedPhoto(services, content, takenAt)
    );
  }

  beforeEach(async () => {
    services = await renderApp();
    await openCheckInForm();
  });

  test('adds a photo from the camera', async () => {
    setPickedPhotos(['a']);

    await pressButton('Camera');

    expect(listLabels(/^Remove photo/)).toEqual(['Remove photo 1']);
  });

  test('stops at four photos', async () => {
    setPickedPhotos(['a', 'b', 'c']);
    await pressButton('Library');
    setPickedPhotos(['d', 'e']);
    await pressButton('Library');

    expect(screen.getByText('4/4')).toBeOnTheScreen();
    expect(listLabels(/^(Camera|Library)$/)).toEqual([]);
  });

  test('offers the pickers again after a photo is removed', async () => {
    setPickedPhotos(['a', 'b', 'c', 'd']);
    await pressButton('Library');

    await pressButton('Remove photo 2');

    expect(listLabels(/^(Camera|Library)$/)).toEqual(['Camera', 'Library']);
  });

  test('opens one picker on a double tap', async () => {
    const pickPhotos = jest.spyOn(services.photoPicker, 'pickPhotos');

    await doublePressButton('Library');

    expect(pickPhotos).toHaveBeenCalledTimes(1);
  });

  test('disables Save while a photo is being added', async () => {
    services.imageResizer.resizeToJpeg = () => new Promise(() => {});
    setPickedPhotos(['a']);

    await pressButton('Library');

    expect(getButton('Save')).toBeDisabled();
  });

  test('offers the date of a photo from another day', async () => {
    setPickedPhotos(['a'], '2024-02-29T22:30:00.000Z');
    await pressButton('Library');
    expect(screen.getByText('Photo taken Mar 1, 2024, 07:30')).toBeOnTheScreen();

    await pressButton('Use this date');

    expect(getButton('Date, Fri, Mar 1, 2024')).toBeOnTheScreen();
    expect(queryButton('Use this date')).not.toBeOnTheScreen();
  });

  test('does not offer the date of a photo from the same day', async () => {
    setPickedPhotos(['a'], '2027-01-09T01:00:00.000Z');

    await pressButton('Library');

    expect(queryButton('Use this date')).not.toBeOnTheScreen();
  });

  test('reports an unreadable photo and keeps the readable one', async () => {
    setPickedPhotos(['', 'b']);

    await pressButton('Library');

    expect(
      screen.getByText("A photo couldn't be read. You can still save the visit.")
    ).toBeOnTheScreen();
    expect(listLabels(/^Remove photo/)).toEqual(['Remove photo 1']);
  });

  test('deletes the files of a discarded draft', async () => {
    setPickedPhotos(['a']);
    await pressButton('Library');

    await pressButton('Close');
    await pressButton('Discard');

    expect([...services.fileStorage.files.keys()]).toEqual([]);
  });
});

describe('without permission', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ photoPicker: createFakePhotoPicker({ isDenied: true }) });
    await openCheckInForm();
  });

  test.each([
    ['Camera', /^Camera access is off/],
    ['Library', /^Photo access is off/],
  ])('shows a notice for %s', async (label, expectedText) => {
    await pressButton(label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("links to the phone's settings", async () => {
    await pressButton('Camera');
    await pressButton('Settings');

    expect(services.urlLauncher.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('still saves the visit', async () => {
    await pressButton('Camera');
    await saveWithRating();

    expect(screen.getByText('Visit #1 here!')).toBeOnTheScreen();
  });
});
