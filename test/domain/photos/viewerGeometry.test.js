import {
  clampOffset,
  getIndexAfterSwipe,
  getZoomedOffset,
  isCloseSwipe,
} from '../../../src/domain/photos/viewerGeometry';

const VIEWPORT = { width: 400, height: 800 };
const PHOTO = { width: 2000, height: 1500 };

test.each([
  [1, { x: 0, y: 0 }],
  [2, { x: 200, y: 0 }],
  [4, { x: 600, y: 200 }],
])('at scale %i the offset is limited to %j', (scale, expectedOffset) => {
  expect(clampOffset({ x: 999, y: 999 }, scale, PHOTO, VIEWPORT)).toEqual(expectedOffset);
});

test('zooming keeps the focal point in position', () => {
  expect(getZoomedOffset({ x: 0, y: 0 }, 2, { x: 300, y: 350 }, VIEWPORT)).toEqual({
    x: -100,
    y: 50,
  });
});

test.each([
  [120, 0, false],
  [121, 0, true],
  [20, 1000, true],
  [-300, 0, false],
])('a vertical swipe of %i at velocity %i closes: %s', (translationY, velocityY, isClosing) => {
  expect(isCloseSwipe({ translationY, velocityY })).toBe(isClosing);
});

test.each([
  [-119, 0, 0],
  [-121, 0, 1],
  [121, 1, 0],
  [121, 0, 0],
  [-121, 2, 2],
])(
  'a horizontal swipe of %i goes from index %i to %i of three photos',
  (translationX, index, expectedIndex) => {
    expect(getIndexAfterSwipe({ translationX, velocityX: 0 }, index, 3, VIEWPORT)).toBe(
      expectedIndex
    );
  }
);
