import { formatTime } from './dates';

const { DateTimeFormat } = Intl;

function moveDevice(timeZone: string, offsetMinutes: number) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes);
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (_locale, options) => new DateTimeFormat('en-GB', { ...options, timeZone }),
    );
}

afterEach(() => jest.restoreAllMocks());

test('times follow the device into another time zone', () => {
  const startsAt = '2027-01-19T10:00:00.000Z';
  moveDevice('Europe/London', 0);
  expect(formatTime(startsAt)).toBe('10:00');

  moveDevice('Asia/Seoul', -540);

  expect(formatTime(startsAt)).toBe('19:00');
});
