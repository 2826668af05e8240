export default function HomeMeters() {
  return null;
}
