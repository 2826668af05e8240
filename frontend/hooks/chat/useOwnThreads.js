import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useApartment } from '@/hooks/useApartment';
import { useMe } from '@/hooks/useMe';

/**
 * The Chat tab shows the chosen apartment's thread, or the one that its link names. Someone who has just been
 * linked finds the conversation that they were having, as long as their apartments' threads are empty.
 */
export function useOwnThreads() {
  const { user, chats } = useMe().data;
  const { apartment, apartments, select } = useApartment();
  const { thread: wanted } = useLocalSearchParams();
  const [isPersonal, setPersonal] = useState(
    () =>
      chats.some(({ threadUserId }) => threadUserId) &&
      chats.every(({ apartmentId, empty }) => !apartmentId || empty),
  );
  if (wanted && isPersonal !== (wanted === user.id)) setPersonal(wanted === user.id);

  useEffect(() => {
    if (!wanted || wanted === user.id) return;
    select(wanted);
    router.setParams({ thread: undefined });
  }, [wanted, user.id, select]);

  return {
    thread: isPersonal || !apartment ? { threadUserId: user.id } : { apartmentId: apartment.id },
    threads: chats.map((chat) => ({
      ...chat,
      number: apartments.find(({ id }) => id === chat.apartmentId)?.number,
    })),
    choose: (thread) => router.setParams({ thread }),
  };
}
