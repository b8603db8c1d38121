import { authRoutes } from './accounts/authRoutes';
import { emailRoutes } from './accounts/emailRoutes';
import { accountRoutes } from './accounts/routes';
import { alertMailRoutes } from './alerts/mail/routes';
import { alertRoutes } from './alerts/routes';
import { attachmentRoutes } from './attachments/routes';
import { billingRoutes } from './billing/routes';
import { businessRoutes } from './business/routes';
import { catalogueRoutes } from './catalogue/routes';
import type { Routes } from './http/routes';
import { serverRoutes } from './http/serverRoutes';
import { jobRoutes } from './jobs/routes';
import { mapRoutes } from './map/routes';
import { moderationRoutes } from './moderation/routes';
import { newsRoutes } from './news/routes';
import { ownershipRoutes } from './ownership/routes';
import { placeRoutes } from './places/routes';
import { propertyRoutes } from './properties/routes';
import { publicRoutes } from './public/routes';
import { recordRoutes } from './records/routes';
import { requestRoutes } from './requests/routes';
import { statsRoutes } from './stats/routes';
import { teamRoutes } from './team/routes';
import { tileRoutes } from './tiles/routes';

export const FEATURES: Routes[] = [
  authRoutes,
  accountRoutes,
  emailRoutes,
  businessRoutes,
  ownershipRoutes,
  teamRoutes,
  billingRoutes,
  catalogueRoutes,
  jobRoutes,
  attachmentRoutes,
  recordRoutes,
  statsRoutes,
  publicRoutes,
  mapRoutes,
  placeRoutes,
  tileRoutes,
  propertyRoutes,
  alertRoutes,
  alertMailRoutes,
  requestRoutes,
  newsRoutes,
  moderationRoutes,
  serverRoutes,
];
