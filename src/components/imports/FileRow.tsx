import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFileActions } from '../../hooks/useFileActions';
import { useLayout } from '../../hooks/useLayout';
import { describeFile, listFileNotes } from '../../utils/csv/fileText';
import type { ImportedFile } from '../../utils/importedFile';
import { MINIMUM_TOUCH_SIZE, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { Sparkline } from './Sparkline';
import { SwipeToDelete } from './SwipeToDelete';

export function FileRow({ file }: { file: ImportedFile }): ReactElement {
  const { isNarrow, hasLargeText } = useLayout();
  const { openDrill, requestDeletion } = useFileActions(file);
  const description = describeFile(file);
  const notes = listFileNotes(file);

  return (
    <SwipeToDelete onSwipe={requestDeletion}>
      {(isSwiping) => (
        <>
          <Touchable
            aria-label={[file.fileName, description, ...notes.map((note) => note.text)].join('. ')}
            accessibilityHint="Opens the drill on this file"
            disabled={isSwiping}
            onPress={openDrill}
            style={styles.row}
          >
            <View style={styles.summary}>
              <View style={styles.text}>
                <AppText variant="bodyStrong" numberOfLines={hasLargeText ? 3 : 2}>
                  {file.fileName}
                </AppText>
                <AppText variant="secondary" color="textMuted">
                  {description}
                </AppText>
              </View>
              {!hasLargeText && (
                <Sparkline values={file.previewCloses} width={isNarrow ? 44 : 68} />
              )}
            </View>
            {notes.length > 0 && (
              <View style={styles.notes}>
                {notes.map(({ text, isWarning }) => (
                  <Chip key={text} label={text} color={isWarning ? 'accent' : 'textMuted'} />
                ))}
              </View>
            )}
          </Touchable>
          <View style={styles.deleteButton}>
            <IconButton
              icon={Trash}
              color="textMuted"
              label={`Delete ${file.fileName}`}
              onPress={requestDeletion}
            />
          </View>
        </>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: SPACING.lg },
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingRight: MINIMUM_TOUCH_SIZE - SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
  notes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // A sibling of the row, because a screen reader cannot reach a button inside another one.
  deleteButton: { position: 'absolute', top: SPACING.md, right: SPACING.xs },
});
