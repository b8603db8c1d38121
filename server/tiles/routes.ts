import type { Routes } from '../http/routes';

export const tileRoutes: Routes = () => {};
