import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createPanelStyle } from '../../constants/panelStyle';
import { SPACING } from '../../constants/spacing';
import { NUMERAL_STYLE } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/createThemedStyles';

export function StepList({ steps }: { readonly steps: readonly string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text variant="secondaryLabel" color="accentText" style={NUMERAL_STYLE}>
            {index + 1}
          </Text>
          <Text variant="secondary" style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    ...createPanelStyle(colors),
  },
  step: { flexDirection: 'row', gap: SPACING.md },
  text: { flexShrink: 1 },
}));
