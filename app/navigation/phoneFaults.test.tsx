import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import App from '../App';
import { queryClient } from '../api/queryClient';
import { confirm, Text } from '../components/controls';
import { queueOf, useLocalJob } from '../store/jobQueue';
import { endSession, useSession } from '../store/session';
import { shownFields } from '../sync/localJob';
import { renderWithApp, signInAs } from '../testing/render';

afterEach(() => jest.restoreAllMocks());

test('a screen that throws on a cached answer offers a restart, after which the draft is still there', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { user, business } = signInAs('inspector');
  const queue = queueOf({
    serverUrl: useSession.getState().session!.serverUrl,
    userId: user.id,
    businessId: business!.id,
  });
  queue.openNew('job', {});
  queue.edit('job', { notes: 'Mud tubes on the north pier' });
  queryClient.setQueryData(['unreadable'], true);

  function Notes() {
    const notes = useLocalJob('job', job => job && shownFields(job).notes);
    if (queryClient.getQueryData(['unreadable'])) throw new RangeError();
    return <Text>{notes}</Text>;
  }
  renderWithApp(<Notes />);
  fireEvent.press(await screen.findByRole('button', { name: 'Restart' }));
  expect(await screen.findByText(/Mud tubes/)).toBeOnTheScreen();
});

test('on iOS a dialog puts the keyboard away', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  renderWithApp(<Text>Home</Text>);
  await screen.findByText('Home');
  await act(async () => {
    void confirm({ title: 'Sure?', message: '', confirmLabel: 'Yes' });
  });
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a drag across a screen does not go back', async () => {
  endSession();
  render(<App />);
  await screen.findByLabelText('Email');
  const [native] = screen.UNSAFE_root.findAllByProps({
    fullScreenSwipeEnabled: false,
  });
  expect(native).toBeDefined();
});
