export {
  createScreen,
  getActiveScreen,
  getScreenLabel,
  isEditScreen,
  MAX_SCREEN_COUNT,
  MAX_SCREEN_NAME_LENGTH,
  type EditScreen,
} from './editScreen';
export { mergeScreens, repairScreens } from './screensRecovery';
export { reduceScreens, type ScreensAction } from './screensReducer';
