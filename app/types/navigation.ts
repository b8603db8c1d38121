import type { JobStatus, RequestSide } from '@pestwatch/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  HomeTab: undefined;
  /** A new `visit` opens the list afresh: at its top, and with no other filter. */
  JobsTab: { status?: JobStatus; visit?: string } | undefined;
  MapTab: undefined;
  /** With a property, the search opens on its area. */
  SearchTab: { propertyId?: string } | undefined;
  NewsTab: undefined;
  AccountTab: undefined;
};

/** Params end up in the browser's address bar, so they are ids and numbers only. */
export type StackParams = {
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: undefined;
  ServerAddress: undefined;
  ConfirmEmail: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  ReportForm: { jobId?: string; prefill?: string } | undefined;
  JobDetail: { jobId: string };
  JobHistory: { jobId: string };
  AttachmentViewer: { jobId: string; attachmentId: string };
  Stats: undefined;

  Search: TabParams['SearchTab'];
  PublicJob: { jobId: string; propertyId?: string };
  Company: {
    businessId: string;
    propertyId?: string;
    lat?: number;
    lng?: number;
    radiusKm?: number;
  };
  RequestForm: { businessId: string; propertyId?: string };
  Requests: { side: RequestSide };
  RequestDetail: { requestId: string };

  Notifications: undefined;
  AlertDetail: { alertId: string };
  Properties: undefined;
  PropertyEditor: { propertyId?: string } | undefined;

  News: undefined;
  Article: { articleId: string };
  ArticleEditor: { articleId?: string } | undefined;
  HiddenReports: undefined;

  Team: undefined;
  Subscription: undefined;
  BusinessProfile: undefined;
  TransferBusiness: undefined;
  CloseBusiness: undefined;
  LeaveBusiness: undefined;
  RedeemInvite: undefined;
  Profile: undefined;
  Email: undefined;
  ChangePassword: undefined;
  NotificationSettings: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
