import { LIMITS } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProperties } from '../../api/properties';
import { EmptyState, QueryView, Section, Text } from '../controls';
import PropertyRow from './PropertyRow';

/** The account's properties with their alarm switches, and the way to add one. */
export default function PropertyRows({
  title,
}: {
  title: string;
}): ReactElement {
  const { t } = useTranslation('properties');
  const navigation = useNavigation();
  const query = useProperties();
  const count = query.data?.length ?? 0;
  const isFull = count >= LIMITS.propertiesPerUser;
  const add = (): void => navigation.navigate('PropertyEditor');

  return (
    <Section
      title={title}
      action={
        count > 0 && !isFull
          ? { label: t('addShort'), onPress: add }
          : undefined
      }
    >
      <QueryView
        query={query}
        isEmpty={properties => properties.length === 0}
        empty={
          <EmptyState
            icon="house"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('add'), onPress: add }}
          />
        }
      >
        {properties =>
          properties.map(property => (
            <PropertyRow key={property.id} property={property} />
          ))
        }
      </QueryView>
      {isFull && (
        <Text variant="caption" tone="muted">
          {t('full', { count })}
        </Text>
      )}
    </Section>
  );
}
