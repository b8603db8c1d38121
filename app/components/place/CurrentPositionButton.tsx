import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button, Notice } from '../controls';
import { usePositionRequest, type OnPosition } from './usePositionRequest';

interface Props {
  onPosition: OnPosition;
}

function CurrentPositionButton({ onPosition }: Props): ReactElement {
  const { t } = useTranslation('places');
  const { request, busy, failure } = usePositionRequest(onPosition);
  return (
    <View style={styles.stack}>
      <Button
        compact
        variant="outline"
        icon="location-crosshairs"
        label={t('position.use')}
        busy={busy}
        onPress={request}
      />
      {failure && <Notice tone="warning" message={t(`position.${failure}`)} />}
    </View>
  );
}

export default memo(CurrentPositionButton);

const styles = StyleSheet.create({ stack: { gap: space.inner } });
