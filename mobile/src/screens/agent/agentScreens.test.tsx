import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildPage,
  getRequestBodies,
  goOffline,
  mockApi,
  pressButton,
  renderScreen,
} from '../../../test';
import {
  AGENT,
  buildAgentDelivery,
  buildAgentThread,
  buildAgentUser,
  buildMessage,
} from '../../../test/support';

import { AdjustmentScreen } from './AdjustmentScreen';
import { AgentDeliveryScreen } from './AgentDeliveryScreen';
import { AgentThreadScreen } from './AgentThreadScreen';
import { AgentUserScreen } from './AgentUserScreen';
import { DeliveryActionScreen } from './DeliveryActionScreen';
import { InboxScreen } from './InboxScreen';
import { LookupScreen } from './LookupScreen';

describe('inbox', () => {
  test('lists the threads of the selected filter', async () => {
    mockApi
      .onGet('/agent/threads')
      .reply(({ params }) => [
        200,
        buildPage(params.filter === 'mine' ? [buildAgentThread()] : []),
      ]);
    renderScreen(InboxScreen, { user: AGENT });
    await screen.findByText('All caught up');

    fireEvent.press(screen.getByRole('tab', { name: 'Mine' }));

    expect(await screen.findByText('Two eggs are broken')).toBeOnTheScreen();
  });
});

describe('thread', () => {
  test('resolves with the id of the latest displayed message', async () => {
    mockApi.onGet('/agent/threads/thread-1').reply(200, buildAgentThread());
    mockApi.onGet('/agent/threads/thread-1/messages').reply(200, buildPage([buildMessage()]));
    mockApi.onPost().reply(200, buildAgentThread());
    renderScreen(AgentThreadScreen, { user: AGENT, params: { threadId: 'thread-1' } });

    fireEvent.press(await screen.findByRole('button', { name: 'Resolve' }));

    await waitFor(() =>
      expect(getRequestBodies('post', '/agent/threads/thread-1/resolve')).toEqual([
        { lastMessageId: 'message-1' },
      ]),
    );
  });
});

describe('lookup', () => {
  test('opens a delivery that matches the search', async () => {
    mockApi
      .onGet('/agent/lookup', { params: { search: '48213' } })
      .reply(200, { users: [], deliveries: [buildAgentDelivery()] });
    const { getCurrentRoute } = renderScreen(LookupScreen, { user: AGENT });

    fireEvent.changeText(screen.getByLabelText('Order number, e-mail or phone'), ' 48213');
    fireEvent.press(await screen.findByText('Order 48213'));

    expect(getCurrentRoute()).toEqual({
      name: 'AgentDelivery',
      params: { deliveryId: 'delivery-1' },
    });
  });
});

describe('delivery', () => {
  const actionsUrl = '/agent/deliveries/delivery-1/actions';
  const options = { user: AGENT, params: { deliveryId: 'delivery-1', action: 'complete' } };

  beforeEach(() => {
    const delivery = buildAgentDelivery({ status: 'failed', allowedActions: ['complete'] });
    mockApi.onGet('/agent/deliveries/delivery-1').reply(200, delivery);
  });

  test('offers only the allowed actions', async () => {
    renderScreen(AgentDeliveryScreen, options);

    expect(await screen.findByRole('button', { name: 'Mark as delivered' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mark as failed' })).toBeNull();
  });

  test('disables the actions when offline', async () => {
    renderScreen(AgentDeliveryScreen, options);
    await screen.findByText('Order 48213');

    goOffline();

    expect(screen.getByRole('button', { name: 'Mark as delivered' })).toBeDisabled();
  });

  test('sends no action without a reason', async () => {
    renderScreen(DeliveryActionScreen, options);

    await pressButton('Mark as delivered');

    expect(await screen.findByText('Say why you are doing this.')).toBeOnTheScreen();
    expect(getRequestBodies('post', actionsUrl)).toEqual([]);
  });

  test('keeps the reason when the server refuses the action', async () => {
    mockApi.onPost(actionsUrl).reply(409, { code: 'conflict', message: 'Already returned.' });
    renderScreen(DeliveryActionScreen, options);

    fireEvent.changeText(screen.getByLabelText('Reason'), 'She came back');
    await pressButton('Mark as delivered');

    expect(await screen.findByText('Already returned.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('She came back');
  });
});

describe('account', () => {
  const adjustmentsUrl = '/agent/users/user-1/adjustments';
  const options = { user: AGENT, params: { userId: 'user-1' } };

  async function fillAdjustment(amount: string): Promise<void> {
    await screen.findByText('New balance');
    fireEvent.changeText(screen.getByLabelText('Amount'), amount);
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Tip paid twice');
  }

  beforeEach(() => mockApi.onGet('/agent/users/user-1').reply(200, buildAgentUser()));

  test('offers to reinstate a suspended deliverer', async () => {
    mockApi.onGet('/agent/users/user-1').reply(200, buildAgentUser({ status: 'suspended' }));

    renderScreen(AgentUserScreen, options);

    expect(await screen.findByRole('button', { name: 'Reinstate the account' })).toBeOnTheScreen();
  });

  test('calls the phone of the account', async () => {
    const { device } = renderScreen(AgentUserScreen, options);

    fireEvent.press(await screen.findByRole('button', { name: 'Call this person' }));

    expect(device.linking.callPhone).toHaveBeenCalledWith(buildAgentUser().phone);
  });

  test('sends one negative adjustment for a double tap on a debit', async () => {
    mockApi.onPost(adjustmentsUrl).reply(201, {});
    const { getCurrentRoute } = renderScreen(AdjustmentScreen, options);
    await fillAdjustment('5,00');
    fireEvent.press(screen.getByRole('radio', { name: 'Debit' }));

    const button = screen.getByRole('button', { name: 'Debit the wallet' });
    fireEvent.press(button);
    fireEvent.press(button);

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
    expect(getRequestBodies('post', adjustmentsUrl)).toEqual([
      { amountCents: -500, reason: 'Tip paid twice' },
    ]);
  });

  test('sends no adjustment over the limit', async () => {
    renderScreen(AdjustmentScreen, options);
    await fillAdjustment('200.01');

    await pressButton('Credit the wallet');

    expect(await screen.findByRole('alert')).toHaveTextContent('Up to €200 at a time.');
    expect(getRequestBodies('post', adjustmentsUrl)).toEqual([]);
  });
});
