import { createBoater } from './support/boater';
import { aContact, PHONES } from './support/samples';
import { refusal, serverForEachTest } from './support/scene';

const server = serverForEachTest();
let boater;
let sam;

beforeEach(async () => {
  boater = await createBoater(server);
  [sam] = boater.contacts;
});

const save = contact => boater.call('saveContact', contact);
const listed = async () => (await boater.call('getAccount')).contacts;
const sendTest = () => boater.call('sendTestText', { contactId: sam.id });

async function useUpExtraTexts() {
  for (let sent = 0; sent < 10; sent++) await sendTest();
}

describe('the list', () => {
  it('takes a number as typed, with texts on', async () => {
    const contact = aContact({ phone: '(206) 555-0142' });

    expect(await save({ ...contact, region: 'US' })).toEqual({
      ...contact,
      phone: '+12065550142',
      textsEnabled: true,
      order: 2,
    });
  });

  it('refuses a number twice, naming who has it', async () => {
    await expect(save(aContact({ name: 'Priya', phone: sam.phone }))).rejects.toThrow(
      'Sam already has this number.',
    );
  });

  it('holds five, also when the fifth and sixth are saved at once', async () => {
    for (const phone of PHONES.slice(1, 4)) await save(aContact({ phone }));

    const results = await Promise.allSettled([
      save(aContact()),
      save(aContact({ phone: PHONES[4] })),
    ]);
    expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual(['Maximum 5 contacts']);
    expect(await listed()).toHaveLength(5);
  });

  it('closes up after a deletion', async () => {
    const { id } = await save(aContact());
    await boater.call('deleteContact', sam);

    expect(await listed()).toMatchObject([{ id, order: 1 }]);
  });

  it("says when a trip's text to a number failed, also after the trip", async () => {
    server.sms.fail();
    await boater.end(await boater.file());

    expect(await listed()).toMatchObject([{ lastText: 'failed' }]);
  });
});

describe('a test text', () => {
  it('names the boater', async () => {
    expect(await sendTest()).toEqual({ state: 'sent' });
    expect(server.sms.sent).toEqual([
      { to: sam.phone, body: expect.stringContaining('Maya Lindqvist') },
    ]);
  });

  it('that fails shows in the list', async () => {
    server.sms.fail();

    expect(await sendTest()).toEqual({ state: 'failed' });
    expect(await listed()).toMatchObject([{ lastText: 'failed' }]);
  });

  it('says nothing of a number that has been corrected since', async () => {
    await sendTest();

    expect(await save({ ...sam, phone: PHONES[1] })).not.toHaveProperty('lastText');
  });

  it('is refused as the eleventh in a day', async () => {
    await useUpExtraTexts();

    await expect(sendTest()).rejects.toMatchObject(refusal('extra_texts_per_day'));
  });
});

describe('during a trip', () => {
  it('a new contact gets the plan, and nobody gets it twice', async () => {
    await boater.file();
    await save(aContact({ phone: PHONES[1] }));
    await save({ ...sam, name: 'Samuel' });

    expect(server.readersOf('plan')).toEqual(PHONES.slice(0, 2));
  });

  it('a new contact gets the alert if that has gone', async () => {
    await boater.file();
    await server.sweepAfter(90);
    await save(aContact({ phone: PHONES[1] }));

    expect(server.storyOf(PHONES[1])).toEqual(['overdue']);
  });

  it('a corrected number gets what the wrong one was waiting for', async () => {
    server.sms.fail();
    await boater.file();
    server.sms.work();
    await save({ ...sam, phone: PHONES[1] });
    await server.sweepAfter(1);

    expect(server.readersOf('plan')).toEqual([PHONES[1]]);
  });

  it('a change of name sends no plan text that was skipped as too late', async () => {
    const plan = boater.plan();
    server.clock.advance(65);
    await boater.file(plan);
    await save({ ...sam, name: 'Samuel' });

    expect(server.sms.sent).toEqual([]);
  });

  it('a deleted contact is not alerted', async () => {
    await boater.file();
    await save(aContact({ phone: PHONES[1] }));
    await boater.call('deleteContact', sam);
    await server.sweepAfter(90);

    expect(server.readersOf('overdue')).toEqual([PHONES[1]]);
  });

  it.each([
    ['deleted', () => boater.call('deleteContact', sam)],
    ['switched off', () => save({ ...sam, textsEnabled: false })],
  ])('the last contact with texts on cannot be %s', async (_, remove) => {
    await boater.file();

    await expect(remove()).rejects.toMatchObject(refusal('contact_last'));
  });

  it('a change of number shares its allowance with test texts', async () => {
    await boater.file();
    await useUpExtraTexts();

    await expect(save({ ...sam, phone: PHONES[1] })).rejects.toMatchObject(
      refusal('extra_texts_per_day'),
    );
  });

  it('a used-up allowance stops neither the alert nor its all-clear', async () => {
    const trip = await boater.file();
    await useUpExtraTexts();
    await server.sweepAfter(90);
    await boater.end(trip);

    expect(server.storyOf(sam.phone).slice(-2)).toEqual(['overdue', 'allClear']);
  });
});
