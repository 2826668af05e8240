export default function status() {
  return {};
}
