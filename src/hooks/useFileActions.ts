import { useNavigation } from '@react-navigation/native';
import { deleteFile } from '../services/deleteFile';
import { openSource } from '../services/drill';
import { requestConfirmation } from '../services/notices';
import type { ImportedFile } from '../utils/importedFile';
import { useRuntime } from './useRuntime';

export function useFileActions(file: ImportedFile): {
  openDrill: () => void;
  requestDeletion: () => void;
} {
  const runtime = useRuntime();
  const navigation = useNavigation();
  return {
    openDrill() {
      void openSource(runtime, file.id, file.timeframe);
      navigation.navigate('Tabs', { screen: 'Drill' }, { pop: true });
    },
    requestDeletion() {
      requestConfirmation(runtime, {
        title: 'Delete this file?',
        message: `“${file.fileName}” and your place in it will be removed from Wickcall. Your calls stay in your score, and the original file isn’t touched.`,
        confirmLabel: 'Delete file',
        onConfirm: () => void deleteFile(runtime, file.id),
      });
    },
  };
}
