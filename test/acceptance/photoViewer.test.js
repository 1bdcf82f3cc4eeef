import { screen } from '@testing-library/react-native';
import { getHeading, openStoreDetail, pressButton, renderApp } from '../support/renderApp';
import { dragPhoto, getPhotoTransform, pinchPhoto } from '../screens/support/photoGestures';

describe('acceptance check 12: photo viewer', () => {
  beforeEach(async () => {
    await renderApp({ visits: [{ storeId: 'toyama-park', photoNames: ['latte'] }] });
    await openStoreDetail('toyama-park');
    await pressButton('Photo 1 of 1');
  });

  test('zooms the photo on a pinch', async () => {
    await pinchPhoto(2);

    expect(getPhotoTransform().scale).toBe(2);
  });

  test('closes on a swipe down', async () => {
    await dragPhoto({ translationY: 200 });

    expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();
    expect(getHeading('富山運河公園店')).toBeOnTheScreen();
  });
});
