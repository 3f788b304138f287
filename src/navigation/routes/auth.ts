import { RegisterScreen } from '../../screens/auth/RegisterScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import type { RouteDefinition } from '../routeDefinition';

export const authRoutes: RouteDefinition[] = [
  { kind: 'signedOut', name: 'Welcome', path: 'welcome', component: WelcomeScreen },
  { kind: 'signedOut', name: 'Register', path: 'register', component: RegisterScreen },
  { kind: 'signedOut', name: 'SignIn', path: 'sign-in', component: SignInScreen },
];
