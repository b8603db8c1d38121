import { fireEvent, screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { renderWithApp } from '../../testing/render';
import ArticleBody from './ArticleBody';

test('only an https link opens', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderWithApp(
    <ArticleBody markdown="[safe](https://example.com/a) [plain](http://example.com) [call](tel:000) [run](javascript:alert(1))" />,
  );

  fireEvent.press(await screen.findByText('plain'));
  fireEvent.press(screen.getByText('call'));
  fireEvent.press(screen.getByRole('link'));

  expect(openUrl.mock.calls).toEqual([['https://example.com/a']]);
});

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
