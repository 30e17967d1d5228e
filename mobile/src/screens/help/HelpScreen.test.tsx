import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage, mockApi, renderScreen } from '../../../test';

import { HelpScreen } from './HelpScreen';

const ENTRIES = [
  { id: '1', order: 1, question: 'Puis-je annuler ?', answer: 'Oui, avant le créneau.' },
  { id: '2', order: 2, question: 'Des produits sont abîmés', answer: 'Envoyez une photo.' },
];

beforeEach(() => mockApi.onGet('/faq').reply(200, buildPage(ENTRIES)));

async function search(text: string): Promise<void> {
  await screen.findByText('Common questions');
  fireEvent.changeText(screen.getByLabelText('Search for an answer'), text);
}

test('shows an answer when its question is pressed', async () => {
  renderScreen(HelpScreen);
  const question = await screen.findByRole('button', { name: 'Puis-je annuler ?' });
  expect(screen.queryByText('Oui, avant le créneau.')).toBeNull();

  fireEvent.press(question);

  expect(screen.getByText('Oui, avant le créneau.')).toBeOnTheScreen();
});

test.each(['ABIMES', 'photo abîmé'])('keeps only the entry that matches "%s"', async (text) => {
  renderScreen(HelpScreen);

  await search(text);

  expect(screen.getByText('Des produits sont abîmés')).toBeOnTheScreen();
  expect(screen.queryByText('Puis-je annuler ?')).toBeNull();
});

test('opens the chat when no answer matches', async () => {
  const { getCurrentRoute } = renderScreen(HelpScreen);
  await search('bicycle');
  expect(screen.getByText('No answer for “bicycle”')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Chat with support' }));

  expect(getCurrentRoute().name).toBe('Chat');
});
