import { t } from '../../i18n';
import '../../services/collecting.service';
import { defineScreens } from '../routeTable';

defineScreens({
    SendDocument: {
        path: 'document-requests/:id',
        subject: 'documentRequest',
        load: () => import('../../screens/employee/SendDocumentScreen'),
    },
    RequiredDocuments: {
        path: 'console/required',
        access: 'documents',
        menu: {
            group: 'documents',
            order: 7,
            title: () => t('Required documents'),
            hint: () => t('Ask for licences and permits, and check them'),
            icon: 'clipboard-check',
            figure: 'documentsToCheck',
        },
        load: () => import('../../screens/admin/RequiredDocumentsScreen'),
    },
    AskForDocument: {
        path: 'console/required/new',
        access: 'documents',
        load: () => import('../../screens/admin/AskForDocumentScreen'),
    },
    Submission: {
        path: 'console/submissions/:id',
        access: 'documents',
        subject: 'documentSubmission',
        load: () => import('../../screens/admin/SubmissionScreen'),
    },
});
