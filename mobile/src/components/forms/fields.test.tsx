import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { pressButton, renderScreen } from '../../../test';
import { StackHeader } from '../navigation';
import { Button } from '../ui';

import {
  amountSchema,
  CodeField,
  DateField,
  MoneyField,
  StepperField,
  TextField,
  TimeField,
  useDiscardGuard,
} from '.';

const schema = z.object({
  password: z.string(),
  amount: amountSchema,
  code: z.string(),
  count: z.number(),
  date: z.string(),
  time: z.string(),
});

const onSubmit = jest.fn();
const onComplete = jest.fn();

function TestForm(): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { password: '', amount: '1', code: '', count: 1, date: '', time: '' },
  });
  const { allowLeave } = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit((values) => {
    onSubmit(values);
    allowLeave();
  });
  return (
    <>
      <StackHeader title="Form" />
      <TextField control={control} name="password" label="Password" secureTextEntry />
      <MoneyField control={control} name="amount" label="Amount" />
      <CodeField control={control} name="code" label="Code" length={4} onComplete={onComplete} />
      <StepperField control={control} name="count" label="Bags" min={1} max={2} />
      <DateField control={control} name="date" label="Date" />
      <TimeField control={control} name="time" label="Time" />
      <Button label="Submit" onPress={submitForm} />
    </>
  );
}

async function enterText(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function pickDate(label: string, date: Date): Promise<void> {
  await pressButton(label);
  await act(async () => fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date));
}

describe('TextField', () => {
  it('reveals the password on request', async () => {
    renderScreen(TestForm);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('MoneyField', () => {
  it('submits cents', async () => {
    renderScreen(TestForm);

    await enterText('Amount', '8,20');
    await pressButton('Submit');

    expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ amount: 820 }));
  });

  it('shows why an amount is refused', async () => {
    renderScreen(TestForm);

    await enterText('Amount', '1,234');
    await pressButton('Submit');

    expect(screen.getByRole('alert')).toHaveTextContent(/at most two decimals/);
    expect(onSubmit).not.toHaveBeenCalled();
  });
});

describe('CodeField', () => {
  it.each(['4071', '40 71', 'Order 48213: your code is 4071.'])(
    'completes from the text "%s"',
    async (text) => {
      renderScreen(TestForm);

      await enterText('Code', text);

      expect(onComplete).toHaveBeenCalledWith('4071');
    },
  );

  it('ignores a digit typed after the last one', async () => {
    renderScreen(TestForm);

    await enterText('Code', '4071');
    await enterText('Code', '40719');

    expect(onComplete).toHaveBeenCalledTimes(1);
  });
});

describe('StepperField', () => {
  it('disables the increase button at the maximum', async () => {
    renderScreen(TestForm);

    await pressButton('Increase: Bags');

    expect(screen.getByRole('button', { name: 'Increase: Bags' })).toBeDisabled();
  });
});

describe('DateField', () => {
  it.each([0, 23])('submits the local date of a value picked at hour %i', async (hour) => {
    renderScreen(TestForm);

    await pickDate('Date', new Date(2009, 0, 11, hour, 30));
    await pressButton('Submit');

    expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ date: '2009-01-11' }));
  });
});

describe('TimeField', () => {
  it('submits the local time that was picked', async () => {
    renderScreen(TestForm);

    await pickDate('Time', new Date(2027, 0, 11, 8, 5));
    await pressButton('Submit');

    expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ time: '08:05' }));
  });
});

describe('useDiscardGuard', () => {
  it.each([
    ['Keep editing', 'Tested'],
    ['Discard', 'Previous'],
  ])('after a press on %s ends on the %s screen', async (answer, expectedRoute) => {
    const { getCurrentRoute } = renderScreen(TestForm);
    await enterText('Amount', '5');

    await pressButton('Back');
    await pressButton(answer);

    expect(getCurrentRoute().name).toBe(expectedRoute);
  });

  it('leaves without asking after allowLeave', async () => {
    const { getCurrentRoute } = renderScreen(TestForm);
    await enterText('Amount', '5');
    await pressButton('Submit');

    await pressButton('Back');

    expect(getCurrentRoute().name).toBe('Previous');
  });
});
