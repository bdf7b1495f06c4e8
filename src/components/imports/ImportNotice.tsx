import type { ReactElement } from 'react';
import { useFileActions } from '../../hooks/useFileActions';
import { useAppState } from '../../hooks/useRuntime';
import { TIMEFRAME_LABELS } from '../../utils/candle';
import { describeRejection } from '../../utils/csv/rejectionText';
import type { ImportedFile } from '../../utils/importedFile';
import { formatNumber } from '../../utils/numberFormat';
import { Button } from '../common/Button';
import { ImportProgress } from './ImportProgress';
import { ResultCard } from './ResultCard';

function SuccessCard({ file }: { file: ImportedFile }): ReactElement {
  const { openDrill } = useFileActions(file);
  return (
    <ResultCard
      isSuccess
      title="File imported"
      fileName={file.fileName}
      message={`${formatNumber(file.candleCount)} candles are ready. You’ll also find them in Markets under ${TIMEFRAME_LABELS[file.timeframe]}.`}
    >
      <Button variant="secondary" isCompact label="Drill on this file" onPress={openDrill} />
    </ResultCard>
  );
}

/** Shows the progress of the running import, or the result of the last one. */
export function ImportNotice(): ReactElement | null {
  const status = useAppState((state) => state.importStatus);
  const files = useAppState((state) => state.files);
  switch (status.phase) {
    case 'importing':
      return <ImportProgress fileName={status.fileName} progress={status.progress} />;
    case 'rejected':
      return (
        <ResultCard
          isSuccess={false}
          fileName={status.fileName}
          {...describeRejection(status.rejection)}
        />
      );
    case 'imported': {
      const file = files.find(({ id }) => id === status.fileId);
      return file ? <SuccessCard file={file} /> : null;
    }
    default:
      return null;
  }
}
