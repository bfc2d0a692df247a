import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../Theme';
import { Card } from './Card';

/** A card whose children are rows, with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, rowIndex) => (
        <View key={row.key} style={rowIndex > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { paddingVertical: 0 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
