import { fireEvent, screen } from '@testing-library/react-native';
import { queueOf } from '../../store/jobQueue';
import { useSession } from '../../store/session';
import { shownFields } from '../../sync/localJob';
import { renderWithApp, signInAs } from '../../testing/render';
import * as text from '../controls/Text';
import * as picker from '../place/PlacePicker';
import ReportForm from './ReportForm';

test('typing notes stores each keystroke, and redraws neither the map nor the other fields', async () => {
  const { user, business } = signInAs('inspector');
  const queue = queueOf({
    serverUrl: useSession.getState().session!.serverUrl,
    userId: user.id,
    businessId: business!.id,
  });
  const pickerDraws = jest.spyOn(picker, 'default').mockReturnValue(<></>);
  const textDraws = jest.spyOn(text, 'default');
  queue.openNew('job', {});
  renderWithApp(<ReportForm jobId="job" />);
  fireEvent.press(await screen.findByRole('radio', { name: 'Termite' }));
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
