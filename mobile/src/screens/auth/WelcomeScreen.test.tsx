import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderScreen } from '../../../test';

import { WelcomeScreen } from './WelcomeScreen';

test('shows the second slide after a swipe', () => {
  renderScreen(WelcomeScreen, { user: null });

  fireEvent.scroll(screen.getByTestId('welcome-slides'), {
    nativeEvent: { contentOffset: { x: Dimensions.get('window').width } },
  });

  expect(screen.getByRole('heading')).toHaveTextContent('Save your routes, we find the deliveries');
});

test('opens the sign-up form on Skip', () => {
  const { getCurrentRoute } = renderScreen(WelcomeScreen, { user: null });

  fireEvent.press(screen.getByRole('button', { name: 'Skip' }));

  expect(getCurrentRoute().name).toBe('SignUp');
});
