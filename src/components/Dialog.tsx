import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MAX_CONTROL_FONT_SCALE } from '../constants/typography';
import { useRouteActions } from '../hooks/useRouteActions';
import { Button } from './Button';
import { useStyles } from './Dialog.styles';
import { Notice, type NoticeProps } from './Notice';
import { Overlay } from './Overlay';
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
  const scrollRef = useRef<ScrollView>(null);
  const { closeRoute, guardHandler } = useRouteActions();

  function cancelDialog(): void {
    Keyboard.dismiss();
    closeRoute();
  }

  // When the keyboard shrinks the dialog, the input at its end must stay in view.
  function revealInput(): void {
    if (children) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Overlay onEscape={cancelDialog}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Scrim onPress={children ? undefined : cancelDialog} />
        <SafeAreaView style={styles.safeArea}>
          <View role="dialog" style={styles.card}>
            <ScrollView
              ref={scrollRef}
              onLayout={revealInput}
              onContentSizeChange={revealInput}
              keyboardShouldPersistTaps="always"
              contentContainerStyle={styles.content}
            >
              <Notice {...noticeProps} />
              {children}
            </ScrollView>
            <View style={styles.footer}>
              <View style={styles.buttons}>
                <Button
                  label={t('common.cancel')}
                  onPress={cancelDialog}
                  maxFontScale={MAX_CONTROL_FONT_SCALE}
                  style={styles.button}
                />
                <Button
                  label={confirmLabel}
                  variant={noticeProps.isDanger ? 'destructive' : 'primary'}
                  onPress={guardHandler(onConfirm)}
                  maxFontScale={MAX_CONTROL_FONT_SCALE}
                  style={styles.button}
                />
              </View>
            </View>
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
