import { fieldsOf } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useJobQueue, useLocalJob } from '../../store/jobQueue';
import { clashes } from '../../sync/syncStatus';
import { joinedNotes, type Choice } from '../../sync/userChanges';
import { radius, space, useTheme } from '../../theme';
import { Button, Section, Text } from '../controls';
import { usePartWords } from './usePartWords';

const SIDES = [
  { choice: 'mine', caption: 'clash.mine', action: 'clash.keepMine' },
  { choice: 'theirs', caption: 'clash.theirs', action: 'clash.keepTheirs' },
] as const;

/** Each field that two devices changed differently, with both values to choose from. */
export default function ClashChoices({
  jobId,
}: {
  jobId: string;
}): ReactElement | null {
  const { t } = useTranslation('report');
  const { colors } = useTheme();
  const queue = useJobQueue();
  const { labelOf, valueOf } = usePartWords();
  const job = useLocalJob(jobId, local => local);
  if (!job) return null;
  const sides = { mine: job.queued.edit.fields, theirs: fieldsOf(job.server) };

  return (
    <>
      {clashes(job).map(part => {
        const field = labelOf(part, sides.mine);
        const button = (choice: Choice, label: string): ReactElement => (
          <Button
            compact
            variant="outline"
            label={label}
            aria-label={t('clash.choice', { choice: label, field })}
            onPress={() => queue.choose(jobId, part, choice)}
          />
        );
        return (
          <Section key={part} title={field}>
            {SIDES.map(({ choice, caption, action }) => (
              <View
                key={choice}
                style={[styles.side, { backgroundColor: colors.card }]}
              >
                <View>
                  <Text variant="caption" tone="muted">
                    {t(caption)}
                  </Text>
                  <Text>
                    {valueOf(part, sides[choice]) || t('clash.empty')}
                  </Text>
                </View>
                {button(choice, t(action))}
              </View>
            ))}
            {part === 'notes' &&
              joinedNotes(sides.theirs.notes, sides.mine.notes) !== null &&
              button('both', t('clash.keepBoth'))}
          </Section>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  side: { gap: space.inner, padding: space.gutter, borderRadius: radius.row },
});
