import type { Routes } from '../http/routes';

export const requestRoutes: Routes = () => {};
