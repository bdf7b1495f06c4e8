import FileChartLine from 'lucide-react-native/icons/file-chart-line';
import type { ReactElement } from 'react';
import { useAppState } from '../../hooks/useRuntime';
import { EmptyState } from '../common/EmptyState';

/** Gives way to the progress or rejection of an import. */
export function NoFilesNotice(): ReactElement | null {
  const isReplaced = useAppState(
    ({ importStatus: { phase } }) => phase === 'importing' || phase === 'rejected',
  );
  if (isReplaced) return null;
  return (
    <EmptyState
      icon={FileChartLine}
      title="No files yet"
      message="Export a chart as CSV and import it unedited to drill on the market you trade."
    />
  );
}
