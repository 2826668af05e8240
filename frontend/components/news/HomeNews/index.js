export default function HomeNews() {
  return null;
}
