import { useState } from 'react';
import { exportCalls } from '../services/exportCalls';
import { useRuntime } from './useRuntime';

/** `isExporting` stays true until the share sheet closes. */
export function useCallExport(): { isExporting: boolean; startExport: () => void } {
  const runtime = useRuntime();
  const [isExporting, setIsExporting] = useState(false);
  function startExport(): void {
    setIsExporting(true);
    void exportCalls(runtime).finally(() => setIsExporting(false));
  }
  return { isExporting, startExport };
}
