import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';
import { chooseTheme } from '../../store/settings';
import { useTheme } from '../../theme';
import { Icon, IconButton } from '../controls';

const RAYS =
  'M12 2v2M12 20v2M2 12h2M20 12h2M5 5l1.4 1.4M17.6 17.6L19 19M5 19l1.4-1.4M17.6 6.4L19 5';

export default function ThemeToggle(): ReactElement {
  const { t } = useTranslation('navigation');
  const { colors, dark } = useTheme();
  // FontAwesome's sun is read as a settings gear.
  const sun = (
    <Svg
      width={24}
      height={24}
      fill="none"
      stroke={colors.text}
      strokeWidth={1.9}
      strokeLinecap="round"
    >
      <Circle cx={12} cy={12} r={4.2} />
      <Path d={RAYS} />
    </Svg>
  );
  return (
    <IconButton
      icon={dark ? sun : <Icon name="moon" outlined size={20} />}
      label={t(dark ? 'toLight' : 'toDark')}
      onPress={() => chooseTheme(dark ? 'light' : 'dark')}
    />
  );
}
