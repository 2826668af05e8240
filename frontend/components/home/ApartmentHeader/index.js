import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MetersConcern from '@/components/meters/MetersConcern';
import Sheet from '@/components/modals/Sheet';
import Icon from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import ListRow from '@/components/ui/ListRow';
import Tappable from '@/components/ui/Tappable';
import Text from '@/components/ui/Text';
import { useApartment } from '@/hooks/useApartment';
import { useSettings } from '@/hooks/useSettings';
import { useConnection } from '@/stores/connection';
import styles from './styles';

export default function ApartmentHeader() {
  const { t } = useTranslation('home');
  const { apartment, apartments, select } = useApartment();
  const associationName = useSettings()?.associationName;
  const online = useConnection((connection) => connection.online);
  const [choosing, setChoosing] = useState(false);

  const name = t('apartment', { number: apartment.number });
  const entranceOf = ({ entrance }) => entrance && t('entrance', { number: entrance });
  const line = (...parts) => parts.filter(Boolean).join(' · ');
  const title = <Text variant="title">{name}</Text>;

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {apartments.length > 1 ? (
          <Tappable
            aria-label={`${name}. ${t('switchApartment')}`}
            onPress={() => setChoosing(true)}
            style={styles.line}
          >
            {title}
            <Icon name="chevron-down" tone="brand" />
          </Tappable>
        ) : (
          title
        )}
        <View style={styles.line}>
          <View
            accessible
            role="img"
            aria-label={t(online ? 'connected' : 'disconnected')}
            style={[styles.dot, !online && styles.hollow]}
          />
          <Text variant="barSubtitle" tone="secondary" numberOfLines={2}>
            {line(associationName, entranceOf(apartment)) || t('appName')}
          </Text>
        </View>
      </View>
      <IconButton icon="person-outline" label={t('profile')} onPress={() => router.push('/profile')} />

      <Sheet visible={choosing} title={t('yourApartments')} onClose={() => setChoosing(false)}>
        {apartments.map((option) => (
          <ListRow
            key={option.id}
            role="radio"
            aria-checked={option.id === apartment.id}
            icon="home"
            title={t('apartment', { number: option.number })}
            subtitle={line(t(`kinds.${option.kind}`), entranceOf(option))}
            trailing={
              option.id === apartment.id ? (
                <Icon name="checkmark-circle" tone="brand" />
              ) : (
                <Icon name="ellipse-outline" />
              )
            }
            onPress={() => {
              select(option.id);
              setChoosing(false);
            }}
          >
            <MetersConcern apartmentId={option.id} />
          </ListRow>
        ))}
      </Sheet>
    </View>
  );
}
