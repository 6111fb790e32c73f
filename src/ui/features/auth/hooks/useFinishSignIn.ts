import { CommonActions } from '@react-navigation/native';

import { type NextRoute, type RouteParams, useAppNavigation } from '@ui/shared/routes';

type Destination = NextRoute | { name: 'SignInName'; params: RouteParams['SignInName'] };

const SIGN_IN_ROUTE_NAMES: (keyof RouteParams)[] = [
  'SignIn',
  'SignInCode',
  'SignInPassword',
  'SignInName',
];

/** Closes the sign-in screens, which reveals the screen that asked, and opens `next` above it. */
export function useFinishSignIn(): (next: Destination | undefined) => void {
  const navigation = useAppNavigation();
  return next => {
    const otherRoutes = navigation
      .getState()
      .routes.filter(route => !SIGN_IN_ROUTE_NAMES.includes(route.name))
      .map(({ key, name, params }) => ({ key, name, params }));
    const routes = next ? [...otherRoutes, next] : otherRoutes;
    navigation.dispatch(CommonActions.reset({ routes, index: routes.length - 1 }));
  };
}
