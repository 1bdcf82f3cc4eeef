import { getPhotoFilePaths, getRelativePath } from '../../../src/domain/photos/photoPaths';

test("a photo's files are in the subdirectory named by the start of its id", () => {
  expect(getPhotoFilePaths([{ id: 'abcd' }])).toEqual([
    'photos/ab/abcd.jpg',
    'photos/ab/abcd-thumbnail.jpg',
  ]);
});

test('a relative path omits the library directory', () => {
  expect(getRelativePath('photos/ab/abcd.jpg')).toBe('ab/abcd.jpg');
});
