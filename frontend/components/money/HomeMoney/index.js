export default function HomeMoney() {
  return null;
}
