import { isDateText, readDateText } from './dateText';

test.each([
  '2027-01-05',
  '2027/1/5',
  '2027.01.05',
  '20270105',
  '2027-01-05T23:30:00Z',
  '2027-01-05 9:00 AM',
  '5 Jan 2027',
  '05-JAN-27',
  '05Jan2027',
  'Jan. 5, 2027',
  'Tuesday, January 5th, 2027 at 9:00',
  'Tue 5th of January 2027',
  '2027-Jan-05',
  '46392',
])('reads %j the same in both orders', text => {
  expect(readDateText(text)).toEqual({
    dayFirst: '2027-01-05',
    monthFirst: '2027-01-05',
  });
});

test.each(['1/5/2027', '01-05-27', '01.05.2027', '1/5/2027 14:30'])(
  'reads %j in each order',
  text => {
    expect(readDateText(text)).toEqual({
      dayFirst: '2027-05-01',
      monthFirst: '2027-01-05',
    });
  },
);

test.each([
  '',
  'Jan 5',
  '1/5',
  '2027-02-29',
  '13/13/2027',
  '1/5/202',
  '0027-01-05',
  'Jan Feb 2027',
  '1/5/2027?',
])('rejects %j', text => {
  expect(isDateText(text)).toBe(false);
});
