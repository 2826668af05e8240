import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useDebounced } from '@/hooks/useDebounced';
import {
  apartmentQuery,
  apartmentsQuery,
  apartmentsWithoutAppQuery,
  deleteApartment,
} from '@/services/building';
import { goBack } from '@/services/navigation';

export function useApartmentSearch() {
  const [search, setSearch] = useState('');
  const wanted = useDebounced(search.trim());
  const query = useInfiniteQuery({ ...apartmentsQuery(wanted), placeholderData: keepPreviousData });
  return { search, setSearch, query };
}

export const useApartmentDetails = (id) => useQuery(apartmentQuery(id));

export const useApartmentsWithoutApp = () => useInfiniteQuery(apartmentsWithoutAppQuery);

export function useApartmentDeletion() {
  const { t } = useTranslation('building');
  return useAction({
    namespace: 'building',
    question: ({ number }) => ({
      title: t('deletion.question', { premises: t('apartment', { number }) }),
      message: t('deletion.effect'),
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    }),
    async run({ id }) {
      await deleteApartment(id);
      goBack();
      return t('deletion.done');
    },
  });
}
