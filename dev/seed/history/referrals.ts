import { blue, lightColors } from '@buriti/contracts/tokens';
import type { Context } from '@buriti/server/context';
import { addFile } from '@buriti/server/services/referrals/addFile';
import { createReferral } from '@buriti/server/services/referrals/createReferral';
import { submitReferral } from '@buriti/server/services/referrals/submitReferral';
import { subMinutes } from 'date-fns';
import sharp from 'sharp';
import { OTHER_MEMBERS } from '../employers';
import { freezeClock, getMemberId } from './historyContext';

const REFERRALS = [
  {
    member: OTHER_MEMBERS.otavio,
    minutesAgo: 38,
    note: 'Prefiro de manhã, perto do Centro.',
    exams: ['Ressonância da coluna lombar', 'Creatinina'],
  },
  {
    member: OTHER_MEMBERS.celia,
    minutesAgo: 6,
    note: 'São os exames de rotina que a médica pediu.',
    exams: ['Mamografia bilateral', 'Densitometria óssea', 'Vitamina D'],
  },
];

function drawReferral(patientName: string, exams: string[]): Promise<Buffer> {
  const examLines = exams.map(
    (exam, index) => `<text x="130" y="${520 + index * 80}">${index + 1}. ${exam}</text>`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1400" font-family="sans-serif" font-size="38">
      <rect width="100%" height="100%" fill="${lightColors.card}" />
      <text x="500" y="150" text-anchor="middle" font-size="56" fill="${blue[700]}">Pedido de exames</text>
      <path d="M90 200H910M280 1180H720" stroke="${blue[700]}" stroke-width="3" />
      <text x="90" y="310">Paciente: ${patientName}</text>
      <text x="90" y="430">Solicito:</text>
      ${examLines.join('')}
      <path d="M330 1160q40-130 60-20t50-30 50 10 60-10 120 0" fill="none" stroke="${blue[500]}" stroke-width="4" />
      <text x="500" y="1235" text-anchor="middle" font-size="28">Dra. Iara Campos · CRM 000000</text>
    </svg>`;
  return sharp(Buffer.from(svg.trim())).jpeg().toBuffer();
}

export async function createWaitingReferrals(currentContext: Context): Promise<void> {
  for (const { member, minutesAgo, note, exams } of REFERRALS) {
    const context = freezeClock(currentContext, subMinutes(currentContext.clock.now(), minutesAgo));
    const memberId = await getMemberId(context, member);
    const { id: referralId } = await createReferral(context, memberId, { note }, null);
    const content = await drawReferral(member.profile.name, exams);
    await addFile(context, { memberId, referralId, content, idempotency: null });
    await submitReferral(context, memberId, referralId, {});
  }
}
