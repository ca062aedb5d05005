import { t, worded } from '../i18n';

/**
 * What differs between the kinds of batch, which share their screens. `type` starts the names of a kind's live
 * events, `item` is what one file becomes, and `screens` holds the names of its routes.
 */
export const BATCH_KINDS = {
    payslip: {
        type: 'payslipBatch',
        item: 'payslip',
        url: '/payslip-batches',
        permission: 'payslips',
        isMonthly: true,
        icon: 'file-invoice-dollar',
        screens: {
            upload: 'UploadPayslips',
            list: 'PayslipBatches',
            batch: 'PayslipBatch',
            held: 'HeldPayslips',
            item: 'Payslip',
        },
        words: worded(() => ({
            upload: t('Upload payslips'),
            list: t('Payslip batches'),
            batch: t('Payslip batch'),
            review: t('Review payslips'),
            files: t('Payslips'),
            add: t('Add this month’s payslips'),
            naming: t('PDFs named like 000123_2025_04.pdf, a ZIP of them, or one PDF with everyone in it.'),
            start: t('Upload what payroll exports. You review it before anyone gets a payslip.'),
            whose: t('Whose payslip is it?'),
            none: t('No payslips here'),
        })),
    },
    document: {
        type: 'documentBatch',
        item: 'document',
        url: '/document-batches',
        permission: 'documents',
        isMonthly: false,
        icon: 'copy',
        screens: {
            upload: 'UploadDocuments',
            list: 'DocumentBatches',
            batch: 'DocumentBatch',
            held: 'HeldDocuments',
            item: 'Document',
        },
        words: worded(() => ({
            upload: t('Send to many people'),
            list: t('Document batches'),
            batch: t('Document batch'),
            review: t('Review documents'),
            files: t('Documents'),
            add: t('Add each person’s document'),
            naming: t(
                'PDFs named by employee number, like 000123.pdf, a ZIP of them, or one PDF with everyone in it.',
            ),
            start: t(
                'Send each person their own tax statement, letter or contract. You review it before anyone gets theirs.',
            ),
            whose: t('Whose document is it?'),
            none: t('No documents here'),
        })),
    },
};
