import type { JobFields } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { newUuid } from '../device/uuid';

// Route params reach a browser's address bar, so a client's details wait here and the route holds only a key.
let latest: { key: string; fields: Partial<JobFields> } | undefined;

/** Opens a new report with some fields filled in. */
export function useStartReport(): (fields: Partial<JobFields>) => void {
  const navigation = useNavigation();
  return fields => {
    latest = { key: newUuid(), fields };
    navigation.navigate('ReportForm', { prefill: latest.key });
  };
}

export function prefilledFields(key: string | undefined): Partial<JobFields> {
  return latest && latest.key === key ? latest.fields : {};
}
