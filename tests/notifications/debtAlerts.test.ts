import { formatFireTime, startScheduler } from './startScheduler';

it('alerts although the app stays closed for 8 days after a credit sale', async () => {
  const { ledger, notifications, resumeAt } = await startScheduler();
  await ledger.addCreditSale('Ada', 3_000_00);

  await resumeAt('2027-01-17 16:00');

  expect(notifications.listDelivered('debtAlerts')).toMatchObject([
    { title: '1 customer is late', body: 'Ada owes you ₦3,000.' },
  ]);
});

it('cancels the alerts when the debt is settled', async () => {
  const { ledger, listPending, resumeAt } = await startScheduler();
  const { customerId } = await ledger.addCreditSale('Ada', 3_000_00);
  await resumeAt('2027-01-12 10:00');

  await ledger.addPayment(customerId, 3_000_00);

  expect(await listPending('debtAlerts')).toEqual([]);
});

it('counts the days again from a part payment', async () => {
  const { ledger, listPending, resumeAt } = await startScheduler();
  const { customerId } = await ledger.addCreditSale('Ada', 3_000_00);
  await resumeAt('2027-01-12 10:00');

  await ledger.addPayment(customerId, 1_000_00);

  const [alert] = await listPending('debtAlerts');
  expect(formatFireTime(alert)).toBe('2027-01-19 09:00');
  expect(alert.body).toBe('Ada owes you ₦2,000.');
});

it.each([
  ['2027-01-11', '2027-01-12 09:00'],
  ['2027-06-30', '2027-07-01 09:00'],
])('alerts on the morning after the due date %s', async (dueDate, expectedTime) => {
  const { ledger, listPending } = await startScheduler();

  await ledger.addCreditSale('Ada', 3_000_00, { dueDate });

  const [alert] = await listPending('debtAlerts');
  expect(formatFireTime(alert)).toBe(expectedTime);
});

it.each(['08:00', '10:00'])('repeats every 7 days when rescheduled daily at %s', async (time) => {
  const { ledger, notifications, resumeAt } = await startScheduler();
  await ledger.addCreditSale('Ada', 3_000_00);

  for (let day = 10; day <= 31; day++) await resumeAt(`2027-01-${day} ${time}`);

  expect(notifications.listDelivered('debtAlerts').map(formatFireTime)).toEqual([
    '2027-01-16 09:00',
    '2027-01-23 09:00',
    '2027-01-30 09:00',
  ]);
});

it('shares one repeating alert between customers who become overdue on different days', async () => {
  const { ledger, listPending } = await startScheduler();

  await ledger.addCreditSale('Ada', 3_000_00);
  await ledger.addCreditSale('Bola', 500_00, { dueDate: '2027-01-18' });

  const alerts = (await listPending('debtAlerts')).slice(0, 3);
  expect(alerts.map((alert) => [formatFireTime(alert), alert.body])).toEqual([
    ['2027-01-16 09:00', 'Ada owes you ₦3,000.'],
    ['2027-01-19 09:00', 'Bola, Ada owe you ₦3,500 in all.'],
    ['2027-01-26 09:00', 'Bola, Ada owe you ₦3,500 in all.'],
  ]);
});

it('names three customers and counts the rest', async () => {
  const { ledger, listPending } = await startScheduler();

  for (const [index, name] of ['Ada', 'Bola', 'Chidi', 'Ɗanjuma', 'Efe'].entries()) {
    await ledger.addCreditSale(name, (index + 1) * 1_000_00);
  }

  expect((await listPending('debtAlerts'))[0]).toMatchObject({
    title: '5 customers are late',
    body: 'Efe, Ɗanjuma, Chidi and 2 more owe you ₦15,000 in all.',
  });
});
