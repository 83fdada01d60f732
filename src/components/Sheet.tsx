import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS } from '../constants/motion';
import { MAX_CONTENT_WIDTH, SPACING } from '../constants/spacing';
import { useRouteActions } from '../hooks/useRouteActions';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { useStyles } from './Sheet.styles';
import { Touchable } from './Touchable';

const ANIMATION_CONFIG = { duration: DURATION_MS.slow };
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

function SheetFrame({
  isFullHeight,
  children,
}: PropsWithChildren<{ readonly isFullHeight: boolean }>): ReactNode {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { closeRoute } = useRouteActions();
  return (
    <Overlay onEscape={closeRoute}>
      <Scrim onPress={closeRoute} />
      <BottomSheet
        // By default the sheet is one accessibility element, which hides its content on iOS.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        onClose={closeRoute}
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        topInset={insets.top + SPACING.lg}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        containerStyle={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      >
        {children}
      </BottomSheet>
    </Overlay>
  );
}

// The library's own background and handle have English accessibility labels.
function SheetBackground(): ReactNode {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { closeRoute } = useRouteActions();
  return (
    <Touchable aria-label={t('common.close')} onPress={closeRoute} style={styles.handle}>
      <View style={styles.handleIndicator} />
    </Touchable>
  );
}

/** The content of an overlay route: a sheet as tall as its children, which scroll if need be. */
export function Sheet({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <SheetFrame isFullHeight={false}>
      <BottomSheetScrollView>
        <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

/** A sheet of full height, whose children include their own `BottomSheetFlatList`. */
export function ListSheet({ children }: PropsWithChildren): ReactNode {
  return <SheetFrame isFullHeight>{children}</SheetFrame>;
}
