import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '../constants/icons';
import { RADIUS, SPACING } from '../constants/spacing';
import { applyOpacity } from '../constants/themes';
import { MAX_HEADING_FONT_SCALE } from '../constants/typography';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useIsCompactWindow } from '../hooks/useIsCompactWindow';
import { Icon } from './Icon';
import { Text } from './Text';

export interface NoticeProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message?: string;
  readonly isDanger?: boolean;
}

/** An icon disc above a title and a message: the head of a dialog, a sheet or an empty state. */
export function Notice({ icon, title, message, isDanger = false }: NoticeProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const discSize = isCompact ? 48 : 64;
  return (
    <View style={styles.notice}>
      <View
        style={[styles.disc, isDanger && styles.dangerDisc, { width: discSize, height: discSize }]}
      >
        <Icon name={icon} size={discSize / 2 - 2} color={isDanger ? 'danger' : 'accentText'} />
      </View>
      <Text
        role="heading"
        variant={isCompact ? 'title' : 'dialogTitle'}
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        isCentered
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: { gap: SPACING.sm },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.operatorKey,
  },
  dangerDisc: {
    borderColor: applyOpacity(colors.danger, 0.3),
    backgroundColor: applyOpacity(colors.danger, 0.14),
  },
}));
