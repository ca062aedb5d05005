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
        words: {
            upload: 'Upload payslips',
            list: 'Payslip batches',
            batch: 'Payslip batch',
            review: 'Review payslips',
            files: 'Payslips',
            add: 'Add this month’s payslips',
            naming: 'PDFs named like 000123_2025_04.pdf, a ZIP of them, or one PDF with everyone in it.',
            start: 'Upload what payroll exports. You review it before anyone gets a payslip.',
            whose: 'Whose payslip is it?',
            none: 'No payslips here',
        },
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
        words: {
            upload: 'Send to many people',
            list: 'Document batches',
            batch: 'Document batch',
            review: 'Review documents',
            files: 'Documents',
            add: 'Add each person’s document',
            naming: 'PDFs named by employee number, like 000123.pdf, a ZIP of them, or one PDF with everyone in it.',
            start: 'Send each person their own tax statement, letter or contract. You review it before anyone gets theirs.',
            whose: 'Whose document is it?',
            none: 'No documents here',
        },
    },
};
