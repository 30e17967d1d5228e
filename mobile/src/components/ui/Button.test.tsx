import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

describe('Button', () => {
  it.each([
    [{}, 1],
    [{ loading: true }, 0],
    [{ disabled: true }, 0],
  ])('with props %j calls onPress %i time(s) for one press', (props, callCount) => {
    const onPress = jest.fn();
    render(<Button label="Book" onPress={onPress} {...props} />);

    fireEvent.press(screen.getByText('Book'));

    expect(onPress).toHaveBeenCalledTimes(callCount);
  });
});
