export default function AlertDriver(): null {
  return null;
}
