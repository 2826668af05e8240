import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { photoSourceQuery } from '@/services/photos';
import { useConnection } from '@/stores/connection';

/** A photo that fails to load is tried again when the connection comes or goes. */
export function usePhotoSource({ name, photoKey, size }) {
  const online = useConnection((connection) => connection.online);
  const { data: source, error } = useQuery(photoSourceQuery({ name, photoKey, size }));
  const [failedTry, setFailedTry] = useState(null);
  const thisTry = `${source?.uri} ${online}`;
  return {
    source,
    failed: source ? failedTry === thisTry : Boolean(error),
    missing: error?.code === 'photo_missing',
    onError: () => setFailedTry(thisTry),
  };
}
