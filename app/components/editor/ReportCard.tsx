import type { Point, PublicJob } from '@pestwatch/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import PublicJobRow from '../job/PublicJobRow';

interface Props {
  job: PublicJob;
  from?: Point;
  /** What an editor can do with the report. */
  children: ReactNode;
}

export default function ReportCard({
  job,
  from,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <PublicJobRow job={job} from={from} />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.row },
  actions: {
    gap: space.inner,
    paddingHorizontal: space.gutter,
    paddingBottom: space.inner,
  },
});
