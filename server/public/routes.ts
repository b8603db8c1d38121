import type { Routes } from '../http/routes';

export const publicRoutes: Routes = () => {};
