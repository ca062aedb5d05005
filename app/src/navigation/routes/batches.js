import { BATCH_KINDS } from '../../config/batchKinds';
import { t } from '../../i18n';
import '../../services/batches.service';
import { defineScreens } from '../routeTable';

function screensOf({ type, item, permission: access, screens, words, icon }, path, menu) {
    const group = 'documents';
    return {
        [screens.upload]: {
            path: `${path}/new`,
            access,
            menu: { group, order: menu.order, title: () => words.upload, hint: menu.uploadHint, icon },
            load: () => import('../../screens/admin/UploadBatchScreen'),
        },
        [screens.list]: {
            path,
            access,
            menu: {
                group,
                order: menu.order + 0.5,
                title: () => words.list,
                hint: () => t('Review, views and recall'),
                icon: 'layer-group',
                figure: `${item}sToReview`,
            },
            load: () => import('../../screens/admin/BatchesScreen'),
        },
        [screens.batch]: {
            path: `${path}/:id`,
            access,
            subject: type,
            load: () => import('../../screens/admin/BatchScreen'),
        },
        [screens.held]: {
            path: `${path}/:id/held`,
            access,
            load: () => import('../../screens/admin/HeldPagesScreen'),
        },
    };
}

defineScreens({
    ...screensOf(BATCH_KINDS.payslip, 'console/payslips', {
        order: 0,
        uploadHint: () => t('PDFs, a ZIP or one combined PDF'),
    }),
    ...screensOf(BATCH_KINDS.document, 'console/document-batches', {
        order: 3,
        uploadHint: () => t('Each their own tax statement or letter'),
    }),
});
