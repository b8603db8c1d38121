import type { Routes } from '../http/routes';

export const propertyRoutes: Routes = () => {};
