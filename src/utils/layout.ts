export type LayoutKind = 'phone' | 'folded' | 'split';

export interface Size {
  width: number;
  height: number;
}

const MINIMUM_SPLIT_WIDTH = 600;
// The cover screen of a foldable is either narrower or squarer than any phone screen.
const NARROW_COVER_ASPECT_RATIO = 2.4;
const SQUARE_COVER_ASPECT_RATIO = 1.5;

export function selectLayoutKind({ width, height }: Size): LayoutKind {
  if (width >= MINIMUM_SPLIT_WIDTH) return 'split';
  const aspectRatio = height / width;
  const isCoverScreen =
    aspectRatio >= NARROW_COVER_ASPECT_RATIO || aspectRatio < SQUARE_COVER_ASPECT_RATIO;
  return isCoverScreen ? 'folded' : 'phone';
}
