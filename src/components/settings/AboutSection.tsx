import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Dices from 'lucide-react-native/icons/dices';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import appConfig from '../../../app.json';
import { useAppState } from '../../hooks/useRuntime';
import { SPACING } from '../../utils/theme';
import { AppMark } from '../common/AppMark';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { GradingDiagram } from '../common/GradingDiagram';
import { GroupedRow } from '../common/GroupedRow';
import type { IconRowProps } from '../common/IconRow';
import { ActionRow } from './ActionRow';
import { IconRowCard } from './IconRowCard';

const STATEMENTS: IconRowProps[] = [
  {
    icon: GraduationCap,
    title: 'Independent',
    text: 'Wickcall is independent and not affiliated with any trading educator.',
  },
  {
    icon: Scale,
    title: 'For practice only',
    text: 'Wickcall gives no investment advice. A score here doesn’t predict trading results.',
  },
  {
    icon: Dices,
    title: 'Simulated markets',
    text: 'Simulated markets are generated on your device. They are not historical prices.',
  },
];

function GradingExplanation(): ReactElement {
  const threshold = useAppState((state) => state.settings.threshold);
  return (
    <Card>
      <View style={styles.explanation}>
        <AppText role="heading" variant="bodyStrong">
          How grading works
        </AppText>
        <AppText variant="secondary" color="textMuted">
          The close doesn’t count. A candle is bullish if it runs at least {threshold}× as far above
          its open, the amber line, as below it. The reverse is bearish. Anything else is flat.
          Changing the threshold doesn’t regrade past calls.
        </AppText>
      </View>
      <GradingDiagram />
    </Card>
  );
}

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.section}>
      <IconRowCard rows={STATEMENTS} />
      <GradingExplanation />
      <View>
        <GroupedRow isFirst isLast={false}>
          <ActionRow
            label="Data and credits"
            trailingIcon={ChevronRight}
            onPress={() => navigation.navigate('Credits')}
          />
        </GroupedRow>
        <GroupedRow isFirst={false} isLast>
          <ActionRow
            label="Privacy policy"
            trailingIcon={ChevronRight}
            onPress={() => navigation.navigate('Privacy')}
          />
        </GroupedRow>
      </View>
      <View style={styles.version}>
        <AppMark size={24} />
        <AppText variant="secondary" color="textMuted">
          Wickcall {appConfig.expo.version}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  explanation: { gap: 2 },
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
