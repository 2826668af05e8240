import { OPEN_STATUSES } from '@ras/rules/requests';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BoardList from '@/components/requests-staff/BoardList';
import { PageInsets } from '@/components/ui/Screen/insets';
import SectionHeading from '@/components/ui/SectionHeading';
import styles from './styles';

export default function BoardColumns({ counts }) {
  const { t } = useTranslation('requestsStaff');
  const insets = use(PageInsets);
  return (
    <PageInsets value={{ ...insets, gutter: 0 }}>
      <View style={styles.columns}>
        {OPEN_STATUSES.map((status) => (
          <View key={status} role="region" aria-label={t(`board.groups.${status}`)} style={styles.column}>
            <SectionHeading
              title={[t(`board.groups.${status}`), counts?.[status]].filter(Boolean).join(' · ')}
            />
            <BoardList status={status} />
          </View>
        ))}
      </View>
    </PageInsets>
  );
}
