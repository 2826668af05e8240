export default function HomeRequests() {
  return null;
}
