import type { Routes } from '../http/routes';

export const attachmentRoutes: Routes = () => {};
