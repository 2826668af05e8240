import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useApartment } from '@/hooks/useApartment';
import { useMe } from '@/hooks/useMe';

/** The Chat tab shows the chosen apartment's thread, unless its link names the personal one. */
export function useOwnThreads() {
  const { user, chats } = useMe().data;
  const { apartment, apartments, select } = useApartment();
  const { thread: wanted } = useLocalSearchParams();
  const isPersonal = wanted === user.id;

  useEffect(() => {
    if (!wanted || isPersonal) return;
    select(wanted);
    router.setParams({ thread: undefined });
  }, [wanted, isPersonal, select]);

  return {
    thread: isPersonal || !apartment ? { threadUserId: user.id } : { apartmentId: apartment.id },
    threads: chats.map((chat) => ({
      ...chat,
      number: apartments.find(({ id }) => id === chat.apartmentId)?.number,
    })),
    choose: (thread) => router.setParams({ thread }),
  };
}
