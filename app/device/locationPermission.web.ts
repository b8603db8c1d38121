/** A browser asks when the position is read, and never on a page served without HTTPS. */
export async function requestLocationPermission(): Promise<boolean> {
  return window.isSecureContext;
}

export async function hasLocationPermission(): Promise<boolean> {
  if (!window.isSecureContext) return false;
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'granted';
}
