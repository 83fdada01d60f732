import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../contexts/ServicesContext';
import { useStores } from '../../../contexts/StoresContext';
import { useToastActions } from '../../../contexts/ToastContext';
import { getScreenLabel, MAX_SCREEN_COUNT } from '../../../domain/screens';
import { useEditor } from '../../../hooks/useEditor';
import { useHaptics } from '../../../hooks/useHaptics';

interface ScreenCommands {
  readonly activateScreen: (id: string) => void;
  /** `step` is 1 for the next screen and -1 for the previous one; it does not wrap. */
  readonly activateAdjacentScreen: (step: number) => void;
  readonly addScreen: () => void;
  readonly confirmDeletion: (id: string) => void;
  readonly deleteScreen: (id: string) => void;
}

export function useScreenCommands(): ScreenCommands {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const { screens, settings } = useStores();
  const { showError } = useToastActions();
  const { getScreen } = useEditor();
  const playHaptic = useHaptics();

  return useMemo(() => {
    function activateScreen(id: string): void {
      playHaptic('key');
      settings.dispatch({ type: 'update', changes: { activeScreenId: id } });
    }

    function activateAdjacentScreen(step: number): void {
      const adjacentScreen = screens.getState()[getScreen().position + step];
      if (adjacentScreen) activateScreen(adjacentScreen.id);
    }

    function addScreen(): void {
      if (screens.getState().length >= MAX_SCREEN_COUNT) {
        return showError(t('screens.limitReached', { max: MAX_SCREEN_COUNT }));
      }
      const id = createId();
      screens.dispatch({ type: 'add', id, timestamp: new Date().toISOString() });
      activateScreen(id);
    }

    function confirmDeletion(id: string): void {
      if (screens.getState().length === 1) return showError(t('screens.lastScreen'));
      const screen = screens.getState().find((candidate) => candidate.id === id);
      if (screen)
        navigation.navigate('DeleteScreen', { screenId: id, label: getScreenLabel(screen) });
    }

    function deleteScreen(id: string): void {
      const activeScreen = getScreen();
      if (activeScreen.id === id) activateAdjacentScreen(activeScreen.position === 0 ? 1 : -1);
      screens.dispatch({ type: 'delete', id });
    }

    return { activateScreen, activateAdjacentScreen, addScreen, confirmDeletion, deleteScreen };
  }, [t, navigation, createId, screens, settings, showError, getScreen, playHaptic]);
}
