import type { ReactElement } from 'react';
import { Sheet } from '../common/Sheet';

export function OverlaySheet(): ReactElement {
  return (
    <Sheet name="overlays" header="Overlays">
      {null}
    </Sheet>
  );
}
