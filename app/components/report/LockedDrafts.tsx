export default function LockedDrafts(): null {
  return null;
}
