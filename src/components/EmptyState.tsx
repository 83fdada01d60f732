import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../constants/spacing';
import { Notice, type NoticeProps } from './Notice';

/** A notice that fills a screen's content area. */
export function EmptyState({
  children,
  ...noticeProps
}: PropsWithChildren<NoticeProps>): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <Notice {...noticeProps} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: 32,
    paddingBottom: 120,
  },
});
