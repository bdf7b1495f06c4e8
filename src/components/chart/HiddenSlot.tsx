import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import type { ChartFrame } from '../../utils/chart/chartFrame';

interface HiddenSlotProps {
  frame: ChartFrame;
  openY: number;
  isRevealed: boolean;
}

/** The open-price line across the column of the hidden candle. */
export function HiddenSlot({ frame, openY, isRevealed }: HiddenSlotProps): ReactElement {
  const styles = useStyles();
  const height = isRevealed ? 2 : 4;
  return (
    <View
      style={[
        styles.openLine,
        { left: frame.slotLeft, width: frame.slotWidth, top: openY - height / 2, height },
      ]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  openLine: { position: 'absolute', borderRadius: 2, backgroundColor: colors.accent },
}));
