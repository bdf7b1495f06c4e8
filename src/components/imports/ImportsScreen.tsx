import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { dismissImportResult } from '../../services/importFlow';
import { SPACING } from '../../utils/theme';
import { BackButton } from '../common/BackButton';
import { Screen } from '../common/Screen';
import { SplitPanes } from '../common/SplitPanes';
import { ExportGuide } from './ExportGuide';
import { FileList } from './FileList';
import { ImportFooter } from './ImportFooter';
import { ImportNotice } from './ImportNotice';
import { ImportsHeading } from './ImportsHeading';
import { NoFilesNotice } from './NoFilesNotice';

function SplitContent(): ReactElement {
  const hasFiles = useAppState((state) => state.files.length > 0);
  return (
    <SplitPanes
      left={
        <>
          <BackButton />
          <ScrollView contentContainerStyle={styles.guide}>
            <ImportsHeading />
            <ExportGuide />
          </ScrollView>
          <ImportFooter />
        </>
      }
      right={
        hasFiles ? (
          <View style={styles.filePane}>
            <FileList />
          </View>
        ) : (
          <ScrollView contentContainerStyle={styles.emptyPane}>
            <ImportNotice />
            <NoFilesNotice />
          </ScrollView>
        )
      }
    />
  );
}

function StackedContent(): ReactElement {
  return (
    <>
      <BackButton />
      <FileList
        heading={<ImportsHeading />}
        emptyContent={
          <>
            <NoFilesNotice />
            <ExportGuide />
          </>
        }
      />
      <ImportFooter />
    </>
  );
}

export function ImportsScreen(): ReactElement {
  const runtime = useRuntime();
  const { kind } = useLayout();
  useEffect(() => () => dismissImportResult(runtime), [runtime]);
  return <Screen hasBottomInset>{kind === 'split' ? <SplitContent /> : <StackedContent />}</Screen>;
}

const styles = StyleSheet.create({
  emptyPane: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  filePane: { flex: 1, paddingTop: SPACING.sm },
  guide: { paddingHorizontal: SPACING.lg },
});
