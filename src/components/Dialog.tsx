import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useRouteActions } from '../hooks/useRouteActions';
import { Button } from './Button';
import { useStyles } from './Dialog.styles';
import { Notice, type NoticeProps } from './Notice';
import { Scrim } from './Scrim';

interface DialogProps extends NoticeProps {
  readonly confirmLabel: string;
  readonly onConfirm: () => void;
}

/** The content of an overlay route. A tap outside closes it only when it holds no input. */
export function Dialog({
  confirmLabel,
  onConfirm,
  children,
  ...noticeProps
}: PropsWithChildren<DialogProps>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { closeRoute, guardHandler } = useRouteActions();

  function cancelDialog(): void {
    Keyboard.dismiss();
    closeRoute();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-modal
      onAccessibilityEscape={cancelDialog}
      style={styles.container}
    >
      <Scrim onPress={children ? undefined : cancelDialog} />
      <SafeAreaView style={styles.safeArea}>
        <View role="dialog" style={styles.card}>
          <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
            <Notice {...noticeProps} />
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <Button label={t('common.cancel')} onPress={cancelDialog} style={styles.button} />
            <Button
              label={confirmLabel}
              variant={noticeProps.isDanger ? 'destructive' : 'primary'}
              onPress={guardHandler(onConfirm)}
              style={styles.button}
            />
          </View>
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
