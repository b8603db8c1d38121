import type { Routes } from '../http/routes';

export const placeRoutes: Routes = () => {};
