import { selectLayoutKind } from './layout';

test.each([
  [707, 823, 'split'],
  [841, 701, 'split'],
  [844, 390, 'split'],
  [1194, 834, 'split'],
  [344, 882, 'folded'],
  [466, 678, 'folded'],
  [320, 568, 'phone'],
  [390, 844, 'phone'],
  [430, 932, 'phone'],
])('a %i×%i window uses the %s layout', (width, height, expectedKind) => {
  expect(selectLayoutKind({ width, height })).toBe(expectedKind);
});
