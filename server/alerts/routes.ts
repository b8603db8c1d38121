import type { Routes } from '../http/routes';

export const alertRoutes: Routes = () => {};
