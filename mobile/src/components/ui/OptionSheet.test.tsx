import { fireEvent, render, screen } from '@testing-library/react-native';

import { OptionSheet } from './OptionSheet';

const onSelect = jest.fn();
const onClose = jest.fn();

beforeEach(() => {
  const options = [
    { value: 'distance', label: 'Closest' },
    { value: 'gain', label: 'Best gain' },
  ];
  render(
    <OptionSheet
      visible
      title="Sort"
      value="distance"
      options={options}
      onSelect={onSelect}
      onClose={onClose}
    />,
  );
});

describe('OptionSheet', () => {
  it('marks the current value as checked', () => {
    expect(screen.getByRole('radio', { name: 'Closest' })).toBeChecked();
  });

  it('closes with the value of the pressed option', () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Best gain' }));

    expect(onSelect).toHaveBeenCalledWith('gain');
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
