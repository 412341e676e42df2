import { DAY, MINUTE } from '../../time';
import { allClearsOwed, lease, queue, SEND_TIMEOUT, sendable, settle, withdraw } from '../outbox';

const to = '+12065550142';
const alert = { kind: 'overdue_sms', to };
const queued = queue([], [alert], 0);
const leased = lease(queued, [alert], 0);

/** The minutes at which a message is tried, if every attempt fails. */
function attemptMinutes(kind) {
  const id = { kind, to };
  const minutes = [];
  let outbox = queue([], [id], 0);
  while (outbox[0].state === 'waiting') {
    const leasedAt = outbox[0].dueAt;
    minutes.push(leasedAt / MINUTE);
    outbox = settle(lease(outbox, [id], leasedAt), [{ ...id, leasedAt, error: 'Refused' }]);
  }
  return minutes;
}

it('holds one message for an event and an address', () => {
  expect(queue(queued, [alert], MINUTE)).toEqual(queued);
});

describe('a lease', () => {
  it('outlasts a send', () => {
    expect(sendable(leased, 2 * SEND_TIMEOUT)).toEqual([]);
  });

  it('has run out by the next sweep', () => {
    expect(sendable(leased, MINUTE)).toMatchObject([alert]);
  });

  it('is not released by the sender that held it before', () => {
    const takenOver = lease(leased, [alert], MINUTE);

    expect(settle(takenOver, [{ ...alert, leasedAt: 0, error: 'Refused' }])).toEqual(takenOver);
  });

  it('holds when its message is withdrawn and queued again', () => {
    expect(sendable(queue(withdraw(leased), [alert], 1), 1)).toEqual([]);
  });
});

describe('retries', () => {
  it.each(['plan_sent', 'reminder1', 'reminder2'])('of %s stop after three', kind => {
    expect(attemptMinutes(kind)).toEqual([0, 1, 6, 21]);
  });

  it.each(['overdue_sms', 'overdue_email', 'safe_sms', 'safe_email'])(
    'of %s go on every 15 minutes until a day has passed',
    kind => {
      const minutes = attemptMinutes(kind);

      expect(minutes.slice(0, 6)).toEqual([0, 1, 6, 21, 36, 51]);
      expect(minutes.at(-1)).toBe(DAY / MINUTE + 6);
    },
  );

  it('do not follow a send that was withdrawn on its way', () => {
    const settled = settle(withdraw(leased), [{ ...alert, leasedAt: 0, error: 'Refused' }]);

    expect(sendable(settled, DAY)).toEqual([]);
  });
});

describe('an all-clear', () => {
  it('is owed from the moment its alert is leased', () => {
    expect(allClearsOwed(leased)).toEqual([{ kind: 'safe_sms', to }]);
  });

  it('is not owed for an alert that never left the queue', () => {
    expect(allClearsOwed(queued)).toEqual([]);
  });
});
