import { createSimulatedPhone } from './simulatedPhone';
import { selectVersions } from './simulatedWrites';
import { calculateBalance, createAccountModel } from './simulationModel';
import { createRandom } from '../../dev/demo/random';
import { getRunCount, SEED } from '../helpers/seed';
import { createTestPhone, createTestServer } from '../helpers/testPhone';

const STEP_COUNT = 100;
const SEEDS = Array.from({ length: getRunCount(20) }, (_, index) => SEED + index);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function expectRestoreToMatch(phone, model) {
  await phone.restore();

  const versions = await selectVersions(phone);
  expect(model.findLostIds(versions)).toEqual([]);
  expect(model.findForeignVersions(versions)).toEqual([]);
  const customers = await phone.selectRows('SELECT id, name, balance FROM customers');
  expect(customers).toEqual(
    customers.map(({ id }) => ({ id, name: 'Ada', balance: calculateBalance(versions, id) })),
  );
  return versions;
}

it.each(SEEDS)('two phones and two accounts lose no record (seed %i)', async (seed) => {
  const random = createRandom(seed);
  const server = createTestServer();
  const models = { ada: createAccountModel(), bola: createAccountModel() };
  const simulatedPhones = [
    await createSimulatedPhone(server, models, random),
    await createSimulatedPhone(server, models, random),
  ];

  for (let step = 0; step < STEP_COUNT; step++) {
    await random.pickItem(simulatedPhones).runRandomStep();
  }
  for (const { backUpEverything } of simulatedPhones) await backUpEverything();

  const versionsByLogin = {};
  for (const [login, model] of Object.entries(models)) {
    const newPhone = await createTestPhone(server);
    await newPhone.signIn(login);
    versionsByLogin[login] = await expectRestoreToMatch(newPhone, model);
  }
  for (const { phone, getLogin } of simulatedPhones) {
    const login = getLogin();
    expect(await expectRestoreToMatch(phone, models[login])).toEqual(versionsByLogin[login]);
  }
});
