import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { IconButton } from '../../../components/IconButton';
import { LEFT_TO_RIGHT } from '../../../constants/direction';
import { TOUCH_TARGET_SIZE } from '../../../constants/spacing';
import { useInterfaceLocale } from '../../../contexts/LocaleContext';
import { useElementSize } from '../../../hooks/useElementSize';
import { EdgeFade } from './EdgeFade';
import { Tab } from './Tab';
import { useScreenCommands } from './useScreenCommands';
import { useScreenTabs, type ScreenTab } from './useScreenTabs';

const SWIPE_ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 32;

/** The horizontal offset of the active tab's centre; `tabs` run from left to right. */
function getActiveTabCenter(
  tabs: readonly ScreenTab[],
  tabWidths: Readonly<Record<string, number>>,
): number {
  let offset = 0;
  for (const { id, isActive } of tabs) {
    const width = tabWidths[id] ?? 0;
    if (isActive) return offset + width / 2;
    offset += width;
  }
  return offset;
}

/** A swipe switches screens, so the strip scrolls only to keep the active tab centred. */
export function TabStrip(): ReactNode {
  const { t } = useTranslation();
  const isRtl = useInterfaceLocale().direction === 'rtl';
  const tabs = useScreenTabs();
  const { activateAdjacentScreen, addScreen } = useScreenCommands();
  const scrollRef = useRef<ScrollView>(null);
  const [viewport, handleLayout] = useElementSize({ width: 0, height: 0 });
  const [tabWidths, setTabWidths] = useState<Readonly<Record<string, number>>>({});
  const storeTabWidth = useCallback(
    (id: string, width: number) => setTabWidths((widths) => ({ ...widths, [id]: width })),
    [],
  );

  const centerOffset = getActiveTabCenter(isRtl ? [...tabs].reverse() : tabs, tabWidths);
  const contentWidth = tabs.reduce((total, { id }) => total + (tabWidths[id] ?? 0), 0);
  const maxScrollOffset = Math.max(0, Math.floor(contentWidth - viewport.width));
  const scrollOffset = clamp(centerOffset - viewport.width / 2, 0, maxScrollOffset);
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('tab-strip-swipe')
        .runOnJS(true)
        .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
        .onEnd(({ translationX }, isSuccessful) => {
          if (!isSuccessful || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
          activateAdjacentScreen(Math.sign(translationX) * (isRtl ? 1 : -1));
        }),
    [activateAdjacentScreen, isRtl],
  );

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.strip}>
        <View style={[LEFT_TO_RIGHT, styles.viewport]}>
          <ScrollView
            ref={scrollRef}
            role="tablist"
            horizontal
            scrollEnabled={false}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="always"
            onLayout={handleLayout}
            contentContainerStyle={isRtl && styles.reversedTabs}
          >
            {tabs.map((tab) => (
              <Tab key={tab.id} {...tab} onMeasure={storeTabWidth} />
            ))}
          </ScrollView>
          {scrollOffset > 0 && <EdgeFade side="left" />}
          {scrollOffset < maxScrollOffset && <EdgeFade side="right" />}
        </View>
        <IconButton icon="add" label={t('screens.add')} onPress={addScreen} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  viewport: { height: TOUCH_TARGET_SIZE, flexShrink: 1 },
  // Scroll offsets differ between platforms in a right-to-left view, so the row is reversed instead.
  reversedTabs: { flexDirection: 'row-reverse' },
});
