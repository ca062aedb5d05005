import { FILE_RIGHTS } from '../../../../rules/documents';
import { t } from '../../i18n';
import '../../services/categories.service';
import '../../services/documents.service';
import { defineScreens } from '../routeTable';

defineScreens({
    Documents: {
        path: 'documents',
        access: ['member', 'leaver'],
        tab: {
            order: 3,
            title: () => t('Documents'),
            icon: 'folder-open',
            subjects: ['document', 'payslip'],
        },
        load: () => import('../../screens/employee/DocumentsScreen'),
    },
    Document: {
        path: 'documents/:id',
        access: ['member', 'leaver'],
        subject: 'document',
        load: () => import('../../screens/employee/DocumentScreen'),
    },
    DocumentDetails: {
        path: 'documents/:id/details',
        access: ['member', 'leaver'],
        load: () => import('../../screens/employee/DocumentDetailsScreen'),
    },
    File: {
        path: 'files/:fileId',
        access: ['member', 'leaver'],
        load: () => import('../../screens/employee/FileScreen'),
    },
    UploadDocument: {
        path: 'console/upload',
        access: 'documents',
        menu: {
            group: 'documents',
            order: 2,
            title: () => t('Upload a document'),
            hint: () => t('A contract, policy or certificate'),
            icon: 'file-upload',
        },
        load: () => import('../../screens/admin/UploadDocumentScreen'),
    },
    DocumentLibrary: {
        path: 'console/documents',
        access: 'documents',
        menu: {
            group: 'documents',
            order: 4,
            title: () => t('All documents'),
            hint: () => t('Versions, confirmations and recall'),
            icon: 'folder-open',
        },
        load: () => import('../../screens/admin/DocumentLibraryScreen'),
    },
    EmployeeFiles: {
        path: 'console/files',
        access: FILE_RIGHTS,
        menu: {
            group: 'documents',
            order: 5,
            title: () => t('Employee files'),
            hint: () => t('One person’s documents and payslips'),
            icon: 'id-badge',
        },
        load: () => import('../../screens/admin/EmployeeFilesScreen'),
    },
    ExpiringDocuments: {
        path: 'console/expiring',
        access: 'documents',
        menu: {
            group: 'documents',
            order: 6,
            title: () => t('Expiring soon'),
            hint: () => t('Contracts and certificates to renew'),
            icon: 'hourglass-half',
            figure: 'expiringDocuments',
        },
        load: () => import('../../screens/admin/ExpiringDocumentsScreen'),
    },
    DocumentCategories: {
        path: 'console/categories',
        access: 'documents',
        menu: {
            group: 'documents',
            order: 9,
            title: () => t('Document categories'),
            hint: () => t('Add your own to the standard four'),
            icon: 'tags',
        },
        load: () => import('../../screens/admin/CategoriesScreen'),
    },
    EditDocument: {
        path: 'console/documents/:id/edit',
        access: 'documents',
        load: () => import('../../screens/admin/EditDocumentScreen'),
    },
    NewDocumentVersion: {
        path: 'console/documents/:id/version',
        access: 'documents',
        load: () => import('../../screens/admin/NewDocumentVersionScreen'),
    },
});
