import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import type { IconRowProps } from '../common/IconRow';
import { Screen } from '../common/Screen';
import { SectionHeading } from '../common/SectionHeading';
import { SplitPanes } from '../common/SplitPanes';
import { IconRowCard } from './IconRowCard';
import { ScrollPane } from './ScrollPane';

export interface DocumentSection {
  heading: string;
  rows: IconRowProps[];
}

interface DocumentScreenProps {
  title: string;
  summary: string;
  /** A split layout shows the first section left of the fold and the others right of it. */
  sections: DocumentSection[];
}

export function DocumentScreen({ title, summary, sections }: DocumentScreenProps): ReactElement {
  const isSplit = useLayout().kind === 'split';
  const sectionViews = sections.map(({ heading, rows }) => (
    <View key={heading}>
      <SectionHeading title={heading} />
      <IconRowCard rows={rows} />
    </View>
  ));
  const titledPane = (
    <ScrollPane title={title}>
      <AppText color="textMuted">{summary}</AppText>
      {isSplit ? sectionViews[0] : sectionViews}
    </ScrollPane>
  );
  return (
    <Screen hasBottomInset>
      <BackButton />
      {isSplit ? (
        <SplitPanes left={titledPane} right={<ScrollPane>{sectionViews.slice(1)}</ScrollPane>} />
      ) : (
        titledPane
      )}
    </Screen>
  );
}
