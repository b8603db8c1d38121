import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import HtmlView from './HtmlView';
import PdfView from './PdfView';
import { memoryFs } from './testing/memoryFs';

test('a downloaded PDF is on the phone only while it is shown', async () => {
  render(
    <PdfView
      source={{ bytes: new ArrayBuffer(4) }}
      label="Plan"
      onError={jest.fn()}
    />,
  );

  const viewer = await waitFor(() => screen.UNSAFE_getByType(Pdf));
  expect(viewer.props.trustAllCerts).toBe(false);
  expect([...memoryFs.files.keys()].map(path => `file://${path}`)).toEqual([
    viewer.props.source.uri,
  ]);

  screen.unmount();
  await waitFor(() => expect(memoryFs.files.size).toBe(0));
});

test('an inline page is heard, and cannot navigate away', () => {
  const heard = jest.fn();
  render(<HtmlView html="<p>Map</p>" label="Map" onMessage={heard} />);
  const page = screen.getByLabelText('Map');

  fireEvent(page, 'message', { nativeEvent: { data: 'ready' } });

  expect(heard).toHaveBeenCalledWith('ready');
  expect(page.props.onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(
    true,
  );
  expect(
    page.props.onShouldStartLoadWithRequest({ url: 'https://example.com' }),
  ).toBe(false);
});
