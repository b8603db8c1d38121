import type { Routes } from '../http/routes';

export const catalogueRoutes: Routes = () => {};
