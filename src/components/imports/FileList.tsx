import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../hooks/useRuntime';
import type { ImportedFile } from '../../utils/importedFile';
import { SPACING } from '../../utils/theme';
import { FileRow } from './FileRow';
import { ImportNotice } from './ImportNotice';

function renderFile({ item: file }: { item: ImportedFile }): ReactElement {
  return (
    <View style={styles.item}>
      <FileRow file={file} />
    </View>
  );
}

interface FileListProps {
  heading?: ReactNode;
  emptyContent?: ReactElement;
}

/** Lists the files, newest first, below the progress or result of the last import. */
export function FileList({ heading, emptyContent }: FileListProps): ReactElement {
  const files = useAppState((state) => state.files);
  const phase = useAppState((state) => state.importStatus.phase);
  const listRef = useRef<FlashListRef<ImportedFile>>(null);

  useEffect(() => {
    if (phase !== 'idle' && phase !== 'picking') listRef.current?.scrollToOffset({ offset: 0 });
  }, [phase]);

  return (
    <FlashList
      ref={listRef}
      data={[...files].reverse()}
      renderItem={renderFile}
      keyExtractor={(file) => file.id}
      // By default, FlashList keeps the first visible row still and pushes a new one out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          {heading}
          <ImportNotice />
        </View>
      }
      ListEmptyComponent={emptyContent}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  header: { gap: SPACING.md },
  item: { paddingTop: SPACING.md },
});
