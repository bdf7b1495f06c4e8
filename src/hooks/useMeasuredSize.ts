import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../utils/layout';

/** Returns the size of the view that receives `onLayout`, or null before its first layout. */
export function useMeasuredSize(): {
  size: Size | null;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A view on an inactive screen can report a width of 0.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return { size, onLayout };
}
