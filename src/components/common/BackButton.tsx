import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MINIMUM_TOUCH_SIZE, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable aria-label="Back" onPress={() => navigation.goBack()} style={styles.button}>
      <Icon glyph={ChevronLeft} color="accent" size={24} />
      <AppText color="accent">Back</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MINIMUM_TOUCH_SIZE,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
  },
});
