import { JOB_STATUSES, LIMITS } from '@pestwatch/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogue } from '../../api/catalogue';
import type { JobFilter } from '../../sync/jobListing';
import { useJobInspectors } from '../../api/jobs';
import { useShareExport } from '../../api/records';
import { useBusinessToday } from '../../hooks/localJobs';
import { formatDay } from '../../locales/dates';
import { useMe } from '../../store/session';
import { space, useTheme } from '../../theme';
import {
  Button,
  DateField,
  Dropdown,
  ErrorNotice,
  FilterPills,
  IconButton,
  SearchBox,
  Spinner,
  Text,
} from '../controls';
import TypeFilter from './TypeFilter';

interface Props {
  filters: JobFilter;
  onChange: (filters: JobFilter) => void;
  /** The search box's text, which reaches `filters.q` after a pause. */
  typed: string;
  onType: (text: string) => void;
  searching: boolean;
}

export default function JobFilterBar({
  filters,
  onChange,
  typed,
  onType,
  searching,
}: Props): ReactElement {
  const { t } = useTranslation(['jobs', 'records', 'common']);
  const { typeName } = useCatalogue();
  const inspectors = useJobInspectors().data ?? [];
  const { colors } = useTheme();
  const isOwner = useMe().membership?.role === 'owner';
  const exporting = useShareExport(filters, useBusinessToday()());
  const [open, setOpen] = useState(false);
  const { status, type, inspectorId, from, to } = filters;
  const change = (next: JobFilter): void => onChange({ ...filters, ...next });

  const summary = [
    type && typeName(type),
    inspectors.find(inspector => inspector.id === inspectorId)?.name,
    from && t('filter.fromDay', { day: formatDay(from) }),
    to && t('filter.toDay', { day: formatDay(to) }),
  ].filter(Boolean);
  const backwards = from !== undefined && to !== undefined && from > to;

  return (
    <View style={styles.bar}>
      <SearchBox
        label={t('records:list.search')}
        value={typed}
        onChangeText={onType}
        maxLength={LIMITS.jobSearchChars}
        autoCapitalize="none"
        busy={searching}
        trailing={
          <>
            <IconButton
              icon={open ? 'chevron-up' : 'sliders'}
              label={t(open ? 'filter.hide' : 'filter.show')}
              filled
              onPress={() => setOpen(!open)}
            />
            {isOwner && (
              <IconButton
                icon={
                  exporting.isPending ? (
                    <Spinner color={colors.muted} />
                  ) : (
                    'file-arrow-down'
                  )
                }
                label={t('records:list.export')}
                filled
                disabled={exporting.isPending}
                onPress={() => exporting.mutate()}
              />
            )}
          </>
        }
      />
      <ErrorNotice error={exporting.error} onRetry={() => exporting.mutate()} />
      <FilterPills
        label={t('filter.status')}
        value={status ?? null}
        options={[
          { value: null, label: t('common:all') },
          ...JOB_STATUSES.map(value => ({
            value,
            label: t(
              value === 'archived'
                ? 'records:list.archived'
                : `common:jobStatus.${value}`,
            ),
          })),
        ]}
        onChange={value => change({ status: value ?? undefined })}
      />
      {open && (
        <>
          <TypeFilter value={type} onChange={next => change({ type: next })} />
          <Dropdown
            label={t('field.inspector')}
            value={inspectorId ?? null}
            options={[
              { value: null, label: t('filter.everyone') },
              ...inspectors.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            onChange={value => change({ inspectorId: value ?? undefined })}
          />
          <DateField
            label={t('filter.from')}
            placeholder={t('filter.anyDate')}
            value={from ?? null}
            onChange={day => change({ from: day })}
            onClear={() => change({ from: undefined })}
          />
          <DateField
            label={t('filter.to')}
            placeholder={t('filter.anyDate')}
            value={to ?? null}
            error={backwards ? t('filter.backwards') : undefined}
            onChange={day => change({ to: day })}
            onClear={() => change({ to: undefined })}
          />
        </>
      )}
      {summary.length > 0 && (
        <View style={styles.row}>
          <Text variant="caption" tone="muted" style={styles.grow}>
            {summary.join(' · ')}
          </Text>
          <Button
            variant="link"
            compact
            label={t('filter.clear')}
            onPress={() => onChange({ status })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.inner },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.inner },
  grow: { flex: 1 },
});
