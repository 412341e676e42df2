import { showApp, shown, tap } from './support/screens';
import { newPhone, passMinutes, passReturnTimeBy } from './support/testPhone';
import { onTheWater, settle } from './support/trips';

describe('a trip opened on another phone', () => {
  test('can be ended there, and the first phone then stops', async () => {
    const { boater, phone } = await onTheWater();
    showApp(await newPhone().signIn(boater));

    await tap('Open trip', 'End trip', 'I’m back safely');
    await shown('Trip ended');
    await passMinutes(10);

    expect(phone.state.getState()).toMatchObject({ tracking: null, scheduled: [] });
  });

  test('stays untracked there after “I’m OK, still out”', async () => {
    const { boater, plan } = await onTheWater();
    await passReturnTimeBy(plan, 30);
    const other = await newPhone().signIn(boater);
    showApp(other);

    await tap('Open trip', 'I’m OK, still out', /^\+1 h/);
    await settle(other);

    expect(other.state.getState().tracking).toBeNull();
  });

  test('is not tracked there until the boater says that the phone is aboard', async () => {
    const { boater } = await onTheWater();
    const other = await newPhone().signIn(boater);
    showApp(other);
    await tap('Open trip');
    expect(other.state.getState().tracking).toBeNull();

    await tap('Track from this phone');
    await settle(other);

    expect(other.state.getState().tracking).not.toBeNull();
  });
});
