import type { Routes } from '../http/routes';

export const jobRoutes: Routes = () => {};
