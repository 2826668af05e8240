import { isManager } from '@ras/rules/roles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow';
import SectionHeading from '@/components/ui/SectionHeading';
import Stack from '@/components/ui/Stack';
import { STAFF_SECTIONS } from './sections';
import styles from './styles';

export default function StaffMenu({ role, counts }) {
  const { t } = useTranslation('home');
  return STAFF_SECTIONS.filter(({ managersOnly }) => !managersOnly || isManager(role)).map(
    ({ name, tone, screens }) => (
      <Stack key={name} gap="ms">
        <SectionHeading title={t(`staff.sections.${name}`)} />
        <Stack row gap="sm">
          {Object.entries(screens).map(([screen, icon]) => (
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
    ),
  );
}
