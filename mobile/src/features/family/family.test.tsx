import { dependantApi, type Dependant } from '@buriti/contracts/api/dependants';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { TEST_MEMBER } from '../../../test/testAccount';
import { ApiError } from '../../api/ApiError';
import { queryKeys } from '../../api/queryKeys';
import { AddDependantSheet } from './components/AddDependantSheet';
import { DependantScreen } from './screens/DependantScreen';
import { FamilyScreen } from './screens/FamilyScreen';

const LIA: Dependant = {
  id: 'lia',
  memberId: TEST_MEMBER.id,
  name: 'Lia Souza',
  birthDate: '2018-09-03',
  relationship: 'Filha',
  cpf: null,
  createdAt: '2026-01-05T12:00:00.000Z',
};

function pressSave(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Salvar familiar' }));
}

function fillForm(): void {
  fireEvent.changeText(screen.getByLabelText('Nome completo'), LIA.name);
  fireEvent.changeText(screen.getByLabelText('Data de nascimento'), '03092018');
  fireEvent.changeText(screen.getByLabelText('Parentesco'), LIA.relationship);
}

test('Family lists the dependants of every page', async () => {
  const api = createFakeApi();
  api.respond(dependantApi.listDependants, ({ query }) =>
    query.cursor
      ? { data: [{ ...LIA, id: 'rui', name: 'Rui Souza' }], nextCursor: null }
      : { data: [LIA], nextCursor: 'second-page' },
  );
  await renderScreen(FamilyScreen, { api });
  expect(await screen.findAllByText(/Souza/)).toHaveLength(2);
});

test('an empty form marks the three required fields and sends nothing', async () => {
  const api = createFakeApi();
  await renderScreen(DependantScreen, { api, params: {} });
  pressSave();
  expect(await screen.findAllByRole('alert')).toHaveLength(3);
  expect(api.getRequests(dependantApi.createDependant)).toEqual([]);
});

test('a failed save is shown and keeps what was typed', async () => {
  const api = createFakeApi();
  api.respond(dependantApi.createDependant, () => Promise.reject(new ApiError('timeout')));
  await renderScreen(DependantScreen, { api, params: {} });
  fillForm();
  pressSave();
  expect(await screen.findByText(/demorou/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nome completo')).toHaveDisplayValue(LIA.name);
});

test('the sheet reports the new dependant once the cached list holds it', async () => {
  const api = createFakeApi();
  api.respond(dependantApi.createDependant, ({ body }) => ({ data: { ...LIA, ...body } }));
  const onAdded = jest.fn();
  const { queryClient } = await renderScreen(
    () => <AddDependantSheet visible onAdded={onAdded} onDismiss={jest.fn()} />,
    { api },
  );
  fillForm();
  pressSave();
  await waitFor(() => expect(onAdded).toHaveBeenCalledWith(LIA));
  expect(queryClient.getQueryData(queryKeys.dependants)).toEqual([LIA]);
});
