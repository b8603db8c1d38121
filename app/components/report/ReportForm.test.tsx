import { fireEvent, screen } from '@testing-library/react-native';
import { queueOf } from '../../store/jobQueue';
import { useSession } from '../../store/session';
import { shownFields } from '../../sync/localJob';
import type { JobQueue } from '../../sync/queue';
import { renderWithApp, signInAs } from '../../testing/render';
import * as text from '../controls/Text';
import * as map from '../map/MapCanvas';
import * as picker from '../place/PlacePicker';
import ReportForm from './ReportForm';

afterEach(() => jest.restoreAllMocks());

function inspectorsQueue(): JobQueue {
  const { user, business } = signInAs('inspector');
  return queueOf({
    serverUrl: useSession.getState().session!.serverUrl,
    userId: user.id,
    businessId: business!.id,
  });
}

test('typing notes stores each keystroke, and redraws neither the map nor the other fields', async () => {
  const queue = inspectorsQueue();
  const pickerDraws = jest.spyOn(picker, 'default').mockReturnValue(<></>);
  const textDraws = jest.spyOn(text, 'default');
  queue.openNew('job', {});
  renderWithApp(<ReportForm jobId="job" />);
  fireEvent.press(await screen.findByRole('radio', { name: 'Termite' }));
  fireEvent.press(screen.getByRole('radio', { name: 'High' }));
  expect(pickerDraws).toHaveBeenCalled();

  pickerDraws.mockClear();
  textDraws.mockClear();
  fireEvent.changeText(screen.getByLabelText('Notes'), 'M');

  expect(shownFields(queue.get('job')!).notes).toBe('M');
  expect(pickerDraws).not.toHaveBeenCalled();
  expect(textDraws.mock.calls.map(([{ children }]) => children)).toEqual([
    'Notes',
    '1 of 2,000 characters',
  ]);
});

test('typing the address keeps the pin without redrawing its map', async () => {
  const queue = inspectorsQueue();
  const mapDraws = jest.spyOn(map, 'default').mockReturnValue(<></>);
  const pin = { lat: -27.46, lng: 153 };
  queue.openNew('pinned', pin);
  renderWithApp(<ReportForm jobId="pinned" />);
  const address = await screen.findByLabelText('Address');
  expect(mapDraws).toHaveBeenCalled();

  mapDraws.mockClear();
  fireEvent.changeText(address, '7');

  expect(shownFields(queue.get('pinned')!)).toMatchObject({
    address: '7',
    ...pin,
  });
  expect(mapDraws).not.toHaveBeenCalled();
});
