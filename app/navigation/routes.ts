import type { ComponentType } from 'react';
import { CAN_CHANGE_SERVER } from '../api/defaultServer';
import EmailScreen from '../screens/auth/EmailScreen';
import OnboardingScreen from '../screens/auth/OnboardingScreen';
import PasswordResetScreen from '../screens/auth/PasswordResetScreen';
import ServerAddressScreen from '../screens/auth/ServerAddressScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignUpScreen from '../screens/auth/SignUpScreen';
import BusinessProfileScreen from '../screens/main/account/BusinessProfileScreen';
import ChangePasswordScreen from '../screens/main/account/ChangePasswordScreen';
import CloseBusinessScreen from '../screens/main/account/CloseBusinessScreen';
import DeleteAccountScreen from '../screens/main/account/DeleteAccountScreen';
import NotificationSettingsScreen from '../screens/main/account/NotificationSettingsScreen';
import ProfileScreen from '../screens/main/account/ProfileScreen';
import SubscriptionScreen from '../screens/main/account/SubscriptionScreen';
import TransferBusinessScreen from '../screens/main/account/TransferBusinessScreen';
import ArticleEditorScreen from '../screens/main/editor/ArticleEditorScreen';
import HiddenReportsScreen from '../screens/main/editor/HiddenReportsScreen';
import AttachmentViewerScreen from '../screens/main/jobs/AttachmentViewerScreen';
import JobDetailScreen from '../screens/main/jobs/JobDetailScreen';
import JobHistoryScreen from '../screens/main/jobs/JobHistoryScreen';
import ArticleScreen from '../screens/main/news/ArticleScreen';
import NewsFeedScreen from '../screens/main/news/NewsFeedScreen';
import AlertDetailScreen from '../screens/main/notifications/AlertDetailScreen';
import NotificationsScreen from '../screens/main/notifications/NotificationsScreen';
import PropertyEditorScreen from '../screens/main/properties/PropertyEditorScreen';
import PropertyListScreen from '../screens/main/properties/PropertyListScreen';
import ReportFormScreen from '../screens/main/report/ReportFormScreen';
import RequestDetailScreen from '../screens/main/requests/RequestDetailScreen';
import RequestFormScreen from '../screens/main/requests/RequestFormScreen';
import RequestListScreen from '../screens/main/requests/RequestListScreen';
import StatsScreen from '../screens/main/stats/StatsScreen';
import LeaveBusinessScreen from '../screens/main/team/LeaveBusinessScreen';
import RedeemInviteScreen from '../screens/main/team/RedeemInviteScreen';
import TeamScreen from '../screens/main/team/TeamScreen';
import CompanyScreen from '../screens/search/CompanyScreen';
import PublicJobScreen from '../screens/search/PublicJobScreen';
import SearchScreen from '../screens/search/SearchScreen';
import type { ScreenProps, StackParams } from '../types/navigation';
import {
  editor,
  inspector,
  member,
  outsider,
  owner,
  onboarded,
  signedIn,
  signedOut,
  unconfirmed,
  type Audience,
} from './audiences';
import Tabs from './Tabs';

type Routes = {
  [Name in keyof StackParams]: {
    screen: ComponentType<ScreenProps<Name>>;
    /** Its address in the browser build. */
    path: string;
    for: Audience;
  };
};

/** Every screen of the stack. The first that a person may see is where they start. */
// prettier-ignore
export const ROUTES: Routes = {
  SignIn: { screen: SignInScreen, path: 'sign-in', for: signedOut },
  SignUp: { screen: SignUpScreen, path: 'sign-up', for: signedOut },
  PasswordReset: { screen: PasswordResetScreen, path: 'reset-password', for: signedOut },
  ServerAddress: { screen: ServerAddressScreen, path: 'server', for: me => signedOut(me) && CAN_CHANGE_SERVER },
  ConfirmEmail: { screen: EmailScreen, path: 'confirm-email', for: unconfirmed },
  Tabs: { screen: Tabs, path: '', for: onboarded },
  Onboarding: { screen: OnboardingScreen, path: 'set-up', for: outsider },
  ReportForm: { screen: ReportFormScreen, path: 'report/:jobId?', for: member },
  JobDetail: { screen: JobDetailScreen, path: 'jobs/:jobId', for: member },
  JobHistory: { screen: JobHistoryScreen, path: 'jobs/:jobId/history', for: member },
  AttachmentViewer: { screen: AttachmentViewerScreen, path: 'jobs/:jobId/files/:attachmentId', for: member },
  Stats: { screen: StatsScreen, path: 'stats', for: member },
  Search: { screen: SearchScreen, path: 'account/search', for: onboarded },
  PublicJob: { screen: PublicJobScreen, path: 'activity/:jobId', for: onboarded },
  Company: { screen: CompanyScreen, path: 'companies/:businessId', for: onboarded },
  RequestForm: { screen: RequestFormScreen, path: 'companies/:businessId/request', for: onboarded },
  Requests: { screen: RequestListScreen, path: 'requests/:side', for: onboarded },
  RequestDetail: { screen: RequestDetailScreen, path: 'request/:requestId', for: onboarded },
  Notifications: { screen: NotificationsScreen, path: 'notifications', for: onboarded },
  AlertDetail: { screen: AlertDetailScreen, path: 'notifications/:alertId', for: onboarded },
  Properties: { screen: PropertyListScreen, path: 'properties', for: onboarded },
  PropertyEditor: { screen: PropertyEditorScreen, path: 'property/:propertyId?', for: onboarded },
  News: { screen: NewsFeedScreen, path: 'account/news', for: onboarded },
  Article: { screen: ArticleScreen, path: 'news/:articleId', for: onboarded },
  ArticleEditor: { screen: ArticleEditorScreen, path: 'editor/write/:articleId?', for: editor },
  HiddenReports: { screen: HiddenReportsScreen, path: 'editor/hidden', for: editor },
  Team: { screen: TeamScreen, path: 'team', for: owner },
  Subscription: { screen: SubscriptionScreen, path: 'account/subscription', for: member },
  BusinessProfile: { screen: BusinessProfileScreen, path: 'account/business', for: owner },
  TransferBusiness: { screen: TransferBusinessScreen, path: 'account/transfer', for: owner },
  CloseBusiness: { screen: CloseBusinessScreen, path: 'account/close', for: owner },
  LeaveBusiness: { screen: LeaveBusinessScreen, path: 'account/leave', for: inspector },
  RedeemInvite: { screen: RedeemInviteScreen, path: 'join', for: outsider },
  Profile: { screen: ProfileScreen, path: 'account/profile', for: onboarded },
  Email: { screen: EmailScreen, path: 'account/email', for: onboarded },
  ChangePassword: { screen: ChangePasswordScreen, path: 'account/password', for: onboarded },
  NotificationSettings: { screen: NotificationSettingsScreen, path: 'account/notifications', for: onboarded },
  DeleteAccount: { screen: DeleteAccountScreen, path: 'account/delete', for: signedIn },
};
