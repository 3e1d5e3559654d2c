import { fireEvent, render, screen } from '@testing-library/react-native';

import { Calendar } from './Calendar.js';

const VALUE = new Date(2020, 0, 14);

test('a day of another month can be chosen', () => {
  const onChange = jest.fn();
  render(<Calendar value={VALUE} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Next month' }));
  fireEvent.press(screen.getByRole('button', { name: 'Saturday, 29 February 2020' }));

  expect(onChange).toHaveBeenCalledWith(new Date(2020, 1, 29));
});

test('days and months after the maximum date are disabled', () => {
  render(<Calendar value={VALUE} maximumDate={VALUE} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Tuesday, 14 January 2020' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Wednesday, 15 January 2020' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});
