import { analystApi, type Review } from '@buriti/contracts/api/analyst';
import { offerApi } from '@buriti/contracts/api/offers';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createFakeApi } from '../../../../test/fakeApi';
import { buildOffer } from '../../../../test/offerFixtures';
import { buildReview } from '../../../../test/referralFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { ApiError } from '../../../api/ApiError';
import { AnalystReviewScreen } from './AnalystReviewScreen';

const OFFER_ID = '11111111-1111-4111-8111-111111111111';
const OWN_CLAIM = { status: 'in_review', claimState: 'own' } as const;

async function renderReview(overrides: Partial<Review> = {}) {
  const api = createFakeApi();
  api.respond(analystApi.getReview, () => ({ data: buildReview(overrides) }));
  api.respond(analystApi.answerReferral, ({ body }) => ({
    data: buildReview({ status: body.status, claimState: 'finished' }),
  }));
  api.respond(offerApi.searchOffers, () => ({ data: [buildOffer({ id: OFFER_ID })], nextCursor: null }));
  await renderScreen(AnalystReviewScreen, {
    api,
    params: { referralId: 'referral-1' },
    member: { role: 'analyst' },
  });
  return api;
}

async function pressControl(role: 'button' | 'radio' | 'checkbox', name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

it("searches offers in the member's city, not the analyst's", async () => {
  const api = await renderReview(OWN_CLAIM);
  await pressControl('button', 'Buscar ofertas');
  await waitFor(() =>
    expect(api.getRequests(offerApi.searchOffers)).toMatchObject([{ query: { city: 'Recife, PE' } }]),
  );
});

it('sends the attached offers', async () => {
  const api = await renderReview(OWN_CLAIM);
  await pressControl('button', 'Buscar ofertas');
  await pressControl('checkbox', /Consulta com cardiologista/);
  await pressControl('button', 'Fechar');
  await pressControl('button', 'Enviar resposta');
  await screen.findByText('Resposta enviada.');
  expect(api.getRequests(analystApi.answerReferral)).toMatchObject([
    { body: { status: 'options_ready', offerIds: [OFFER_ID] } },
  ]);
});

it.each(['Enviar opções', 'Pedir nova imagem'])(
  'does not send an empty answer of "%s"',
  async (statusLabel) => {
    const api = await renderReview(OWN_CLAIM);
    await pressControl('radio', statusLabel);
    await pressControl('button', 'Enviar resposta');
    await screen.findByText('Complete a resposta antes de enviar.');
    expect(api.getRequests(analystApi.answerReferral)).toEqual([]);
  },
);

it('explains that another analyst claimed the referral first', async () => {
  const api = await renderReview();
  await screen.findByText('Enviado');
  api.respond(analystApi.claimReferral, () => Promise.reject(new ApiError('referral_claimed')));
  api.respond(analystApi.getReview, () => ({
    data: buildReview({ status: 'in_review', claimState: 'other' }),
  }));
  await pressControl('button', 'Assumir pedido');
  expect(await screen.findByText('Outro analista está com este pedido.')).toBeOnTheScreen();
});
