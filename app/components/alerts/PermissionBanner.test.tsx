import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  notificationPermission,
  openNotificationSettings,
  requestNotificationPermission,
} from '../../device/notifications';
import { renderWithApp } from '../../testing/render';
import PermissionBanner from './PermissionBanner';

jest.mock('../../device/notifications');

test('it asks, explains a refusal, and goes once the settings allow notifications', async () => {
  jest.mocked(notificationPermission).mockResolvedValue('undecided');
  jest.mocked(requestNotificationPermission).mockResolvedValue('denied');
  renderWithApp(<PermissionBanner />);

  fireEvent.press(await screen.findByText('Allow notifications'));
  fireEvent.press(await screen.findByText('Open settings'));
  expect(openNotificationSettings).toHaveBeenCalledTimes(1);

  jest.mocked(notificationPermission).mockResolvedValue('granted');
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await waitFor(() =>
    expect(screen.queryAllByText('Notifications are off').length).toBe(0),
  );
});
