import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage, mockApi, renderScreen } from '../../../test';
import type { Referral } from '../../hooks/queries/rewards';

import { ReferralsScreen } from './ReferralsScreen';

const pendingReferral: Referral = {
  id: 'referral-1',
  firstName: 'Hugo',
  status: 'pending',
  joinedAt: '2026-12-01T10:00:00Z',
  rewardedAt: null,
  bonusCents: null,
};

function renderReferrals(referrals: Referral[] = []) {
  mockApi.onGet('/referrals').reply(200, buildPage(referrals));
  return renderScreen(ReferralsScreen, { user: { referralCode: 'K7M2QX9D' } });
}

test.each<[string, Partial<Referral>]>([
  ['No delivery yet', {}],
  ['+€5.00', { status: 'rewarded', rewardedAt: '2026-12-05T10:00:00Z', bonusCents: 500 }],
  ['Number already used', { status: 'not_eligible' }],
  ['Former member', { status: 'account_deleted', firstName: '' }],
])('shows "%s" for the referral %j', async (expectedText, overrides) => {
  renderReferrals([{ ...pendingReferral, ...overrides }]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows the empty state without a referral', async () => {
  renderReferrals();

  expect(await screen.findByText('No referrals yet')).toBeOnTheScreen();
});

test('copies the referral code', async () => {
  const { device } = renderReferrals();
  await screen.findByText('No referrals yet');

  fireEvent.press(screen.getByRole('button', { name: 'Copy my referral code' }));

  expect(await screen.findByText('Code copied')).toBeOnTheScreen();
  expect(device.clipboard.copyText).toHaveBeenCalledWith('K7M2QX9D');
});

test('shares an invitation that holds the referral code', async () => {
  const { device } = renderReferrals();
  await screen.findByText('No referrals yet');

  fireEvent.press(screen.getByRole('button', { name: 'Invite a friend' }));

  expect(device.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('K7M2QX9D'));
});
