import '../../services/documents.service';
import { defineScreens } from '../routeTable';

defineScreens({
    Documents: {
        path: 'documents',
        tab: { order: 3, title: 'Documents', icon: 'folder-open', subjects: ['document', 'payslip'] },
        load: () => import('../../screens/employee/DocumentsScreen'),
    },
    Document: {
        path: 'documents/:id',
        subject: 'document',
        load: () => import('../../screens/employee/DocumentScreen'),
    },
    File: { path: 'files/:fileId', load: () => import('../../screens/employee/FileScreen') },
    UploadDocument: {
        path: 'console/upload',
        access: 'staff',
        menu: {
            group: 'documents',
            order: 2,
            title: 'Upload a document',
            hint: 'A contract, policy or certificate',
            icon: 'file-upload',
        },
        load: () => import('../../screens/admin/UploadDocumentScreen'),
    },
});
