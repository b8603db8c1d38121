import type { Routes } from '../http/routes';

export const mapRoutes: Routes = () => {};
