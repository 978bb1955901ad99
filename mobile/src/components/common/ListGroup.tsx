import { SPACING } from '@vieiro/common/tokens';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Card } from './Card';

/** A card of rows with dividers between them. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <AppText role="heading" variant="label" color="textMuted" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  group: { gap: SPACING.sm },
  title: { marginLeft: SPACING.xs },
  card: { paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
