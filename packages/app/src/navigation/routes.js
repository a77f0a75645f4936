import { NotFoundScreen } from './NotFoundScreen';
import { AddAiKeyScreen } from '../screens/aiKeys/AddAiKeyScreen';
import { AiKeysScreen } from '../screens/aiKeys/AiKeysScreen';
import { BotDetailScreen } from '../screens/botDetail/BotDetailScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { DecisionDetailScreen } from '../screens/decision/DecisionDetailScreen';
import { DevicesScreen } from '../screens/devices/DevicesScreen';
import { DryRunScreen } from '../screens/dryRun/DryRunScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { VersionsScreen } from '../screens/editor/versions/VersionsScreen';
import { ExchangeConnectionScreen } from '../screens/exchange/ExchangeConnectionScreen';
import { ReplaceApiWalletScreen } from '../screens/exchange/ReplaceApiWalletScreen';
import { LeaderboardScreen } from '../screens/leaderboard/LeaderboardScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { CopyBotScreen } from '../screens/publicProfile/CopyBotScreen';
import { PublicDecisionScreen } from '../screens/publicProfile/PublicDecisionScreen';
import { PublicProfileScreen } from '../screens/publicProfile/PublicProfileScreen';
import { PublicVersionsScreen } from '../screens/publicProfile/PublicVersionsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { DeleteAccountScreen } from '../screens/settings/deletion/DeleteAccountScreen';
import { DeletedBotScreen } from '../screens/settings/deletion/DeletedBotScreen';
import { DeletedBotsScreen } from '../screens/settings/deletion/DeletedBotsScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { TradeScreen } from '../screens/trade/TradeScreen';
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
  {
    name: 'Notifications',
    path: '/notifications',
    component: NotificationsScreen,
    access: 'signedIn'
  },
  {
    name: 'NotificationSettings',
    path: '/settings/notifications',
    component: NotificationSettingsScreen,
    access: 'signedIn'
  },
  {
    name: 'DeletedBots',
    path: '/settings/deleted-bots',
    component: DeletedBotsScreen,
    access: 'signedIn'
  },
  {
    name: 'DeletedBot',
    path: '/settings/deleted-bots/:botId',
    component: DeletedBotScreen,
    access: 'signedIn'
  },
  {
    name: 'DeleteAccount',
    path: '/settings/delete-account',
    component: DeleteAccountScreen,
    access: 'public'
  },
  {
    name: 'Leaderboard',
    path: '/leaderboard',
    component: LeaderboardScreen,
    access: 'public'
  },
  {
    name: 'Compare',
    path: '/compare',
    component: CompareScreen,
    access: 'public'
  },
  {
    name: 'PublicProfile',
    path: '/arena/:botId',
    component: PublicProfileScreen,
    access: 'public'
  },
  {
    name: 'PublicVersions',
    path: '/arena/:botId/versions',
    component: PublicVersionsScreen,
    access: 'public'
  },
  {
    name: 'PublicDecision',
    path: '/arena/:botId/decisions/:decisionId',
    component: PublicDecisionScreen,
    access: 'public'
  },
  {
    name: 'CopyBot',
    path: '/arena/:botId/copy',
    component: CopyBotScreen,
    access: 'signedIn'
  },
  { name: 'NotFound', path: '*', component: NotFoundScreen, access: 'public' }
];
