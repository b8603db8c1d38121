export default function PermissionBanner(): null {
  return null;
}
