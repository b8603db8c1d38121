import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from './App';
import * as auth from './api/auth';
import { chosenServerUrl } from './api/client';
import { endSession } from './store/session';

test('a phone is pointed at another server from the sign-in screen, once that answers', async () => {
  const isServerAt = jest
    .spyOn(auth, 'isServerAt')
    .mockResolvedValueOnce(false)
    .mockResolvedValue(true);
  endSession();
  render(<App />);
  fireEvent.press(await screen.findByRole('button', { name: /^Server:/ }));
  fireEvent.changeText(
    await screen.findByLabelText('Server address'),
    'Pests.Example.com',
  );
  const connect = () =>
    act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Connect' })),
    );

  await connect();
  expect(screen.getByText(/No PestWatch server answered/)).toBeOnTheScreen();
  expect(chosenServerUrl()).toBe('http://localhost:4000');

  await connect();
  expect(isServerAt).toHaveBeenLastCalledWith('https://pests.example.com');
  expect(
    await screen.findByText('Server: pests.example.com'),
  ).toBeOnTheScreen();
});
