import { fireEvent, screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { renderWithApp } from '../../testing/render';
import ArticleBody from './ArticleBody';

test('web, mail and phone links open, as does a pasted address, and no other kind', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderWithApp(
    <ArticleBody markdown="[safe](https://example.com/a) [plain](http://example.com) [write](mailto:a@example.com) [call](tel:132523) See https://example.com/b. [run](javascript:alert(1)) [app](intent://x) notes.md" />,
  );

  for (const link of await screen.findAllByRole('link')) fireEvent.press(link);

  expect(openUrl.mock.calls.flat()).toEqual([
    'https://example.com/a',
    'http://example.com',
    'mailto:a@example.com',
    'tel:132523',
    'https://example.com/b',
  ]);
});

test('signs stay as typed', async () => {
  renderWithApp(<ArticleBody markdown="Section 12(c), (r) and +-2" />);
  expect(
    await screen.findByText('Section 12(c), (r) and +-2'),
  ).toBeOnTheScreen();
});

test.each(['  \n', '\\\n', '\n'])(
  'the line break %j inside bold keeps the words apart',
  async lineBreak => {
    renderWithApp(
      <ArticleBody markdown={`**Never spray${lineBreak}a nest**`} />,
    );
    expect(await screen.findByText('Never spray a nest')).toBeOnTheScreen();
  },
);

test('an image in the text shows its description and loads nothing', async () => {
  renderWithApp(
    <ArticleBody markdown="[![A mud tube](https://example.com/a.png)](https://example.com)" />,
  );

  expect(await screen.findByText('A mud tube')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('HTML stays text', async () => {
  renderWithApp(<ArticleBody markdown="<b>Ants</b>" />);
  expect(await screen.findByText('<b>Ants</b>')).toBeOnTheScreen();
});
