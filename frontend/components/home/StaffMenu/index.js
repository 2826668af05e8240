import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow';
import SectionHeading from '@/components/ui/SectionHeading';
import Stack from '@/components/ui/Stack';
import { sectionsFor } from './sections';
import styles from './styles';

export default function StaffMenu({ role, counts }) {
  const { t } = useTranslation('home');
  return sectionsFor(role).map(({ name, tone, screens }) => (
    <Stack key={name} gap="ms">
      <SectionHeading title={t(`staff.sections.${name}`)} />
      <Stack row gap="sm">
        {screens.map(([screen, icon]) => (
          <ListRow
            key={screen}
            icon={icon}
            tone={tone}
            title={t(`staff.${screen}.title`)}
            subtitle={t(`staff.${screen}.text`)}
            count={counts[screen]}
            onPress={() => router.push(`/staff/${screen}`)}
            style={styles.row}
          />
        ))}
      </Stack>
    </Stack>
  ));
}
