export const DEFAULT_SERVER_URL = window.location.origin;
export const REQUIRES_HTTPS = false;

/** A page may only call the server that it came from. */
export const CAN_CHANGE_SERVER = false;
