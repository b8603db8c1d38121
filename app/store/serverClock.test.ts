import { noteServerTime, serverNow } from './serverClock';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const SERVER = Date.parse('2027-03-15T02:00:00Z');

afterEach(() => jest.restoreAllMocks());

test.each([
  ['is 400 days behind', -400 * DAY, -400 * DAY + HOUR, HOUR],
  ['is two days ahead', 2 * DAY, 2 * DAY + HOUR, HOUR],
  ['is an hour behind, and offline for days', -HOUR, 3 * DAY - HOUR, 3 * DAY],
  ['was 400 days behind, and is put right offline', -400 * DAY, HOUR, HOUR],
  ['was two days ahead, and is put right offline', 2 * DAY, HOUR, HOUR],
  ['was right, and goes back 400 days offline', 0, -400 * DAY, 0],
])('a phone that %s follows the server', (_, atReply, later, expected) => {
  const phone = jest.spyOn(Date, 'now').mockReturnValue(SERVER + atReply);
  noteServerTime(SERVER);
  phone.mockReturnValue(SERVER + later);
  expect(serverNow().getTime() - SERVER).toBe(expected);
});
