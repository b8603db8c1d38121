import { zodResolver } from '@hookform/resolvers/zod';
import { inviteInput } from '@pestwatch/contract';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import {
  Avatar,
  Button,
  confirm,
  DateField,
  Dropdown,
  ErrorNotice,
  FormTextField,
  QueryView,
  Text,
  TextField,
  toast,
  useSubmit,
} from '.';
import { ApiError } from '../../api/errors';
import { sentence } from '../../locales';
import { endSession } from '../../store/session';
import { renderWithApp, signInAs } from '../../testing/render';

const press = async (name: string | RegExp, role = 'button') => {
  const target = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(target));
};

function EmailForm({ send }: { send: (input: object) => Promise<unknown> }) {
  const form = useForm({
    resolver: zodResolver(inviteInput),
    defaultValues: { email: ' Name@Example.com' },
  });
  const { submit, failure } = useSubmit(form, send);
  return (
    <>
      <FormTextField control={form.control} name="email" label="Email" />
      <ErrorNotice {...failure} />
      <Button label="Send" onPress={submit} />
    </>
  );
}

beforeEach(() => signInAs('owner'));

test("the server's message appears beside its field, and what was typed stays", async () => {
  const refusal = new ApiError('refused', {
    fields: { email: 'Already on your team.' },
  });
  renderWithApp(<EmailForm send={() => Promise.reject(refusal)} />);
  await press('Send');
  expect(screen.getByRole('alert')).toHaveTextContent('Already on your team.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    ' Name@Example.com',
  );
});

test('a time-out offers Retry, and a double press sends once', async () => {
  const send = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('unreachable', { timedOut: true }))
    .mockReturnValue(new Promise(() => undefined));
  renderWithApp(<EmailForm send={send} />);
  await press('Send');
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  await press('Retry');
  await press('Send');
  expect(send).toHaveBeenCalledTimes(2);
  expect(send.mock.lastCall[0]).toEqual({ email: 'name@example.com' });
});

test('a password is hidden until it is asked for', async () => {
  renderWithApp(<TextField secret label="Password" />);
  expect(await screen.findByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    true,
  );
  await press('Show');
  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('a dropdown names its choice and gives the one that is picked', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 1, label: 'Minor' },
    { value: 2, label: 'Severe' },
  ];
  renderWithApp(
    <Dropdown label="Damage" options={options} value={1} onChange={onChange} />,
  );
  await press('Damage: Minor');
  await press('Severe', 'menuitem');
  expect(onChange).toHaveBeenCalledWith(2);
  expect(screen.queryByRole('menuitem')).toBeNull();
});

test('questions are asked one at a time, and signing out answers no', async () => {
  renderWithApp(<Text>Home</Text>);
  let answers: Promise<boolean>[] = [];
  await act(async () => {
    answers = ['First', 'Second'].map(title =>
      confirm({ title, message: '', confirmLabel: 'Yes' }),
    );
  });
  expect(screen.queryByText('Second')).toBeNull();
  await press('Yes');
  expect(screen.getByText('Second')).toBeOnTheScreen();
  await act(async () => endSession());
  expect(await Promise.all(answers)).toEqual([true, false]);
});

test.each([
  ['loading', undefined, null, []],
  [
    'offline',
    undefined,
    new ApiError('unreachable'),
    ['No connection', 'Retry'],
  ],
  [
    'refused',
    undefined,
    new ApiError('refused', { message: 'Not yours.' }),
    ['Not yours.', 'Retry'],
  ],
  ['empty', '', null, ['Nothing yet']],
  [
    'gone',
    'Jobs',
    new ApiError('refused', { code: 'not_found' }),
    ['That did not load'],
  ],
  [
    'offline with data',
    'Jobs',
    new ApiError('unreachable'),
    ['Jobs', /what was last loaded/],
  ],
])('a query that is %s says so', async (state, data, error, texts) => {
  renderWithApp(
    <QueryView
      query={{ data, error, isFetching: false, refetch: jest.fn() }}
      isEmpty={text => text === ''}
      empty={<Text>Nothing yet</Text>}
    >
      {text => <Text>{text}</Text>}
    </QueryView>,
  );
  await act(async () => undefined);
  texts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
  expect(screen.queryAllByLabelText('Loading')).toHaveLength(
    state === 'loading' ? 1 : 0,
  );
});

test("a server's sentence is never read as a key or a template", () => {
  const text = 'common:save. {{name}} $t(save)';
  expect(sentence(text)).toBe(text);
});

test('an empty date field opens on the nearest day that is allowed, and gives a plain date', async () => {
  const onChange = jest.fn();
  renderWithApp(
    <DateField
      label="Job date"
      value={null}
      max="2020-02-29"
      onChange={onChange}
    />,
  );
  await press('Job date: Choose a date');
  await press('Done');
  expect(onChange).toHaveBeenCalledWith('2020-02-29');
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});

test("on Android a toast is shown once, inside an open dialog's window", async () => {
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  renderWithApp(
    <Button
      label="Open"
      onPress={() =>
        confirm({ title: 'Sure?', message: 'It is final.', confirmLabel: 'Go' })
      }
    />,
  );
  await press('Open');
  act(() => toast('Code copied'));
  expect(screen.getAllByText('Code copied')).toHaveLength(1);
  expect(
    within(screen.getByLabelText('Sure?')).getByText('Code copied'),
  ).toBeTruthy();

  await press('Go');
  expect(screen.getAllByText('Code copied')).toHaveLength(1);
  system.restore();
});

test.each([
  ['Featherstonehaugh & Daughters', 'FD'],
  [' (Émile) - 4Pests Ltd', 'É4'],
])('the initials of %s are %s', async (name, initials) => {
  renderWithApp(<Avatar name={name} />);
  expect(
    await screen.findByText(initials, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
