import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GroupedRow } from '../common/GroupedRow';
import { IconRow, type IconRowProps } from '../common/IconRow';

export function IconRowCard({ rows }: { rows: readonly IconRowProps[] }): ReactElement {
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow key={row.title} isFirst={index === 0} isLast={index === rows.length - 1}>
          <IconRow {...row} />
        </GroupedRow>
      ))}
    </View>
  );
}
