import type { Routes } from '../http/routes';

export const statsRoutes: Routes = () => {};
