import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

type RouteParams = ReactNavigation.RootParamList;

interface RouteActions {
  /** Wraps `handler` so that it does nothing once the route is closing or covered. */
  readonly guardHandler: (handler: () => void) => () => void;
  readonly closeRoute: () => void;
  readonly replaceRoute: <Name extends keyof RouteParams>(
    name: Name,
    params?: RouteParams[Name],
  ) => void;
  readonly returnToCalculator: () => void;
}

/** Navigation actions of the calling route, which ignore the second tap of a double tap. */
export function useRouteActions(): RouteActions {
  const navigation = useNavigation();
  return useMemo(() => {
    const guardHandler = (handler: () => void) => () => {
      if (navigation.isFocused()) handler();
    };
    return {
      guardHandler,
      closeRoute: guardHandler(() => navigation.goBack()),
      replaceRoute: (name, params) => {
        if (navigation.isFocused()) navigation.dispatch(StackActions.replace(name, params));
      },
      returnToCalculator: guardHandler(() => navigation.dispatch(StackActions.popToTop())),
    };
  }, [navigation]);
}
