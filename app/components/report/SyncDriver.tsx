export default function SyncDriver(): null {
  return null;
}
