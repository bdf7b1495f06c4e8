import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { APP_MARK_BACKGROUND, APP_MARK_SHAPES, APP_MARK_SIZE } from '../../utils/appMark';
import { RADII } from '../../utils/theme';

/** The app icon, as a decoration. */
export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${APP_MARK_SIZE} ${APP_MARK_SIZE}`}>
      <Rect
        width={APP_MARK_SIZE}
        height={APP_MARK_SIZE}
        rx={RADII.button}
        fill={APP_MARK_BACKGROUND}
      />
      {APP_MARK_SHAPES.map((shape, index) => (
        <Rect key={index} {...shape} />
      ))}
    </Svg>
  );
}
