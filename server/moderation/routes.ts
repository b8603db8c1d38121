import type { Routes } from '../http/routes';

export const moderationRoutes: Routes = () => {};
