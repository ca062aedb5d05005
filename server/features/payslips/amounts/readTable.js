import { ROSTER_COLUMNS } from '../../../core/people/onThread.js';
import { ownUpload } from '../../../core/files/index.js';
import { invalid } from '../../../platform/errors.js';
import { readTable } from '../../../platform/tables/index.js';
import { say } from './wording.js';

const worker = new URL('./table.worker.js', import.meta.url);

const AMOUNT_COLUMNS = {
    employeeNumber: ROSTER_COLUMNS.employeeNumber,
    fullName: ROSTER_COLUMNS.fullName,
    currency: ['currency', 'moeda', 'moneda', 'devise', 'währung', 'valuta'],
    netAmount: [
        'net amount, net pay, net salary, net wage, net payment, net total, total net, take home pay, take home, net',
        'líquido a receber, valor líquido, salário líquido, total líquido, líquido, neto a pagar, salario neto, neto',
        'net à payer, salaire net, auszahlungsbetrag, auszahlung, nettobetrag, nettolohn, nettogehalt, nettoloon',
        'netto a pagare, netto, amount, valor, importe, montant, betrag, importo, bedrag',
    ].flatMap((line) => line.split(', ')),
};

/** The net amounts in an uploaded table. See `matchAmounts`. */
export async function readAmounts(ctx, viewer, fileId, { rosterPath, currency }) {
    const { headers, rows } = await readTable(
        ctx,
        await ownUpload(ctx, viewer, fileId, ['import']),
        AMOUNT_COLUMNS,
    );
    if (!headers.netAmount) throw invalid(say.noAmountColumn());
    if (!rows.some(({ cells }) => cells.netAmount)) throw invalid(say.noAmounts());
    if (!headers.employeeNumber && !headers.fullName) throw invalid(say.noNumberColumn());
    return ctx.workers.run(worker, 'matchAmounts', { rows, rosterPath, currency });
}
