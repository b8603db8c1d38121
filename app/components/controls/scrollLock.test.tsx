import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { renderWithApp } from '../../testing/render';
import Screen from './Screen';
import { useScrollLock } from './scrollLock';

const Map = () => <View testID="map" {...useScrollLock()} />;

test('on iOS the page holds still until the last finger leaves a map', async () => {
  await renderWithApp(
    <Screen>
      <Map />
    </Screen>,
  );
  const isLocked = () =>
    JSON.stringify(screen.toJSON()).includes('"scrollEnabled":false');
  const touch = (name: string, fingersLeft: number) =>
    fireEvent(screen.getByTestId('map'), name, {
      nativeEvent: { touches: Array(fingersLeft).fill({}) },
    });

  await touch('touchStart', 2);
  await touch('touchEnd', 1);
  expect(isLocked()).toBe(true);
  await touch('touchEnd', 0);
  expect(isLocked()).toBe(false);
});
