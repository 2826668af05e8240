import { Redirect } from 'expo-router';
import RequestForm from '@/components/requests/RequestForm';
import { useApartment } from '@/hooks/useApartment';

export default function NewRequest() {
  const { apartment } = useApartment();
  return apartment ? <RequestForm key={apartment.id} apartment={apartment} /> : <Redirect href="/" />;
}
