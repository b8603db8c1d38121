import type { Point, PublicJob } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePublicJobs } from '../../../api/search';
import {
  Button,
  EmptyState,
  FilterPills,
  LinkRow,
  PagedList,
  Screen,
  Text,
} from '../../../components/controls';
import HideReportDialog from '../../../components/editor/HideReportDialog';
import ReportCard from '../../../components/editor/ReportCard';
import AddressSearch from '../../../components/place/AddressSearch';
import { space } from '../../../theme';

const RADII_KM = [2, 10, 50, 200];

export default function EditorHomeScreen(): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const [address, setAddress] = useState('');
  const [centre, setCentre] = useState<Point>();
  const [radiusKm, setRadiusKm] = useState(10);
  const [hiding, setHiding] = useState<PublicJob>();
  const reports = usePublicJobs(centre ? { ...centre, radiusKm } : null);
  const blank = centre ? 'none' : 'start';

  const header = (
    <>
      <Text role="heading" variant="heading">
        {t('home.heading')}
      </Text>
      <LinkRow
        icon="pen-nib"
        label={t('home.write')}
        onPress={() => navigation.navigate('ArticleEditor')}
      />
      <LinkRow
        icon="eye-slash"
        label={t('home.hidden')}
        onPress={() => navigation.navigate('HiddenReports')}
      />
      <Text role="heading" aria-level={2} variant="title" style={styles.review}>
        {t('home.review')}
      </Text>
      <AddressSearch
        label={t('home.place')}
        value={address}
        onChangeText={setAddress}
        onPick={({ label, lat, lng }) => {
          setAddress(label);
          setCentre({ lat, lng });
        }}
      />
      <FilterPills
        label={t('home.radius')}
        options={RADII_KM.map(value => ({
          value,
          label: t('common:km', { value }),
        }))}
        value={radiusKm}
        onChange={setRadiusKm}
      />
    </>
  );

  return (
    <Screen scroll={false} padded={false}>
      <PagedList
        query={reports}
        header={header}
        renderItem={job => (
          <ReportCard job={job} from={centre}>
            <Button
              compact
              variant="outline"
              icon="eye-slash"
              label={t('hide.action')}
              onPress={() => setHiding(job)}
            />
          </ReportCard>
        )}
        empty={
          <EmptyState
            icon="magnifying-glass-location"
            title={t(`home.${blank}.title`)}
            message={t(`home.${blank}.message`)}
          />
        }
      />
      {hiding && (
        <HideReportDialog job={hiding} onClose={() => setHiding(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ review: { marginTop: space.gutter } });
