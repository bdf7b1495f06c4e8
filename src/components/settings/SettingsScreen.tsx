import type { ReactElement } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { Screen } from '../common/Screen';
import { SectionHeading } from '../common/SectionHeading';
import { SplitPanes } from '../common/SplitPanes';
import { AboutSection } from './AboutSection';
import { PreferenceSections } from './PreferenceSections';
import { ScrollPane } from './ScrollPane';
import { UnlockSection } from './UnlockSection';

/** Stays mounted behind the drill, so each section subscribes only to the values that it shows. */
export function SettingsScreen(): ReactElement {
  const isSplit = useLayout().kind === 'split';
  const settingsPane = (
    <ScrollPane title="Settings">
      <UnlockSection />
      <PreferenceSections />
      {!isSplit && (
        <>
          <SectionHeading title="About" />
          <AboutSection />
        </>
      )}
    </ScrollPane>
  );
  const aboutPane = (
    <ScrollPane title="About">
      <AboutSection />
    </ScrollPane>
  );
  return (
    <Screen>{isSplit ? <SplitPanes left={settingsPane} right={aboutPane} /> : settingsPane}</Screen>
  );
}
