import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { linking } from './linking';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const ADDRESS = "12 bis rue de l'Église, Bât. A&B #3, 01000 Bourg-en-Bresse";
const ENCODED_ADDRESS =
  "12%20bis%20rue%20de%20l'%C3%89glise%2C%20B%C3%A2t.%20A%26B%20%233%2C%2001000%20Bourg-en-Bresse";

test('openNavigation passes the whole address, URL-encoded, to the maps app', async () => {
  await linking.openNavigation(ADDRESS);

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: `maps://?daddr=${ENCODED_ADDRESS}&dirflg=d`,
      android: `geo:0,0?q=${ENCODED_ADDRESS}`,
    }),
  );
});

test('callPhone dials the number without its separators', async () => {
  await linking.callPhone('+33 6 12 34 56 78');

  expect(openURL).toHaveBeenCalledWith('tel:+33612345678');
});
