import { referralApi, type Referral } from '@buriti/contracts/api/referrals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../test/fakeApi';
import { buildOffer } from '../../../../test/offerFixtures';
import { buildReferral, buildReferralFile } from '../../../../test/referralFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { ReferralDetailScreen } from './ReferralDetailScreen';

function renderReferral(overrides: Partial<Referral>) {
  const api = createFakeApi();
  api.respond(referralApi.getReferral, () => ({ data: buildReferral(overrides) }));
  return renderScreen(ReferralDetailScreen, { api, params: { referralId: 'referral-1' } });
}

it('opens a matched offer for the patient of the referral', async () => {
  const { getNavigationActions } = await renderReferral({
    status: 'options_ready',
    dependantId: 'dependant-1',
    matchedOffers: [buildOffer()],
  });
  await fireEventAsync.press(await screen.findByRole('button', { name: /^Consulta com cardiologista/ }));
  expect(getNavigationActions()).toMatchObject([
    { payload: { name: 'OfferDetail', params: { offerId: 'offer-1', dependantId: 'dependant-1' } } },
  ]);
});

it('explains when every matched offer has become unavailable', async () => {
  await renderReferral({ status: 'options_ready' });
  expect(await screen.findByText(/não estão mais disponíveis/)).toBeOnTheScreen();
});

it('offers new pages for an unclear referral', async () => {
  const { getNavigationActions } = await renderReferral({ status: 'unclear', analystNote: 'Foto escura.' });
  await screen.findByText('Foto escura.');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Enviar novas páginas' }));
  expect(getNavigationActions()).toMatchObject([
    { payload: { params: { unclearReferralId: 'referral-1' } } },
  ]);
});

it("hides the analyst's earlier note once new pages are submitted", async () => {
  await renderReferral({ status: 'submitted', submissionCount: 2, analystNote: 'Foto escura.' });
  await screen.findByText('Novas páginas recebidas');
  expect(screen.queryByText('Foto escura.')).toBeNull();
});

it('shows a thumbnail for each submitted photo and PDF page', async () => {
  const pdf = buildReferralFile({ id: 'file-2', contentType: 'application/pdf', pageCount: 3 });
  await renderReferral({
    files: [buildReferralFile(), pdf, buildReferralFile({ id: 'file-3', submissionNumber: 2 })],
  });
  expect(await screen.findAllByRole('button', { name: /^Abrir página/ })).toHaveLength(4);
});

it('names a deleted dependant as a former dependant', async () => {
  await renderReferral({ patientType: 'dependant', patientName: null });
  expect(await screen.findByText('Ex-dependente')).toBeOnTheScreen();
});
