import { NotFoundScreen } from './NotFoundScreen';
import { AddAiKeyScreen } from '../screens/aiKeys/AddAiKeyScreen';
import { AiKeysScreen } from '../screens/aiKeys/AiKeysScreen';
import { DevicesScreen } from '../screens/devices/DevicesScreen';
import { DryRunScreen } from '../screens/dryRun/DryRunScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { VersionsScreen } from '../screens/editor/versions/VersionsScreen';
import { ExchangeConnectionScreen } from '../screens/exchange/ExchangeConnectionScreen';
import { ReplaceApiWalletScreen } from '../screens/exchange/ReplaceApiWalletScreen';
import { DecisionDetailScreen } from '../screens/decision/DecisionDetailScreen';
import { BotDetailScreen } from '../screens/botDetail/BotDetailScreen';
import { TradeScreen } from '../screens/trade/TradeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';

/**
 * Every screen, with its URL. `access` is 'public' or 'signedIn'.
 * A route named in tabs.js is a tab; the others open on the stack.
 */
export const ROUTES = [
  { name: 'Trade', path: '/', component: TradeScreen, access: 'signedIn' },
  {
    name: 'BotDetail',
    path: '/bots/:botId',
    component: BotDetailScreen,
    access: 'signedIn'
  },
  {
    name: 'DecisionDetail',
    path: '/decisions/:decisionId',
    component: DecisionDetailScreen,
    access: 'signedIn'
  },
  {
    name: 'Settings',
    path: '/settings',
    component: SettingsScreen,
    access: 'public'
  },
  { name: 'Setup', path: '/setup', component: SetupScreen, access: 'signedIn' },
  {
    name: 'Welcome',
    path: '/welcome',
    component: WelcomeScreen,
    access: 'public'
  },
  {
    name: 'SignIn',
    path: '/sign-in',
    component: SignInScreen,
    access: 'public'
  },
  {
    name: 'ExchangeConnection',
    path: 'settings/exchange',
    component: ExchangeConnectionScreen,
    access: 'signedIn'
  },
  {
    name: 'ReplaceApiWallet',
    path: 'settings/exchange/replace',
    component: ReplaceApiWalletScreen,
    access: 'signedIn'
  },
  {
    name: 'AiKeys',
    path: 'settings/ai-keys',
    component: AiKeysScreen,
    access: 'signedIn'
  },
  {
    name: 'AddAiKey',
    path: 'settings/ai-keys/new',
    component: AddAiKeyScreen,
    access: 'signedIn'
  },
  {
    name: 'NewBot',
    path: '/bots/new',
    component: EditorScreen,
    access: 'signedIn'
  },
  {
    name: 'BotEditor',
    path: '/bots/:botId/edit',
    component: EditorScreen,
    access: 'signedIn'
  },
  {
    name: 'BotVersions',
    path: '/bots/:botId/versions',
    component: VersionsScreen,
    access: 'signedIn'
  },
  {
    name: 'DryRun',
    path: '/dry-run',
    component: DryRunScreen,
    access: 'signedIn'
  },
  {
    name: 'Devices',
    path: '/settings/devices',
    component: DevicesScreen,
    access: 'signedIn'
  },
  { name: 'NotFound', path: '*', component: NotFoundScreen, access: 'public' }
];
