import { changedFields } from './changedFields';

const opened = { label: 'Home', types: ['termite'], lat: 0, lng: 153 };

test('only what differs is sent, whatever its type', () => {
  expect(changedFields(opened, { ...opened, types: ['termite'] })).toEqual({});
  expect(
    changedFields(opened, { ...opened, label: '', types: ['general'] }),
  ).toEqual({
    label: '',
    types: ['general'],
  });
});

test('half of a point is never sent alone', () => {
  expect(
    changedFields(opened, { ...opened, lng: 152 }, ['lat', 'lng']),
  ).toEqual({ lat: 0, lng: 152 });
});
