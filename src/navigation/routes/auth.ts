import { JoinScreen } from '../../screens/auth/JoinScreen';
import { PasswordResetScreen } from '../../screens/auth/PasswordResetScreen';
import { RegisterScreen } from '../../screens/auth/RegisterScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import type { RouteDefinition } from '../routeDefinition';

export const authRoutes: RouteDefinition[] = [
  { kind: 'signedOut', name: 'Welcome', path: 'welcome', component: WelcomeScreen },
  { kind: 'signedOut', name: 'Register', path: 'register', component: RegisterScreen },
  { kind: 'signedOut', name: 'SignIn', path: 'sign-in', component: SignInScreen },
  { kind: 'signedOut', name: 'Join', path: 'join', component: JoinScreen },
  { kind: 'signedOut', name: 'PasswordReset', path: 'reset-password', component: PasswordResetScreen },
];
