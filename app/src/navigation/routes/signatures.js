import '../../services/signatures.service';
import { defineScreens } from '../routeTable';

defineScreens({
    SignDocument: {
        path: 'documents/:id/sign/:version',
        load: () => import('../../screens/employee/SignDocumentScreen'),
    },
    Signatures: {
        path: 'documents/:id/signatures',
        access: ['member', 'leaver'],
        load: () => import('../../screens/employee/SignaturesScreen'),
    },
    Countersign: {
        path: 'console/signatures/:id/countersign',
        access: 'documents',
        load: () => import('../../screens/admin/CountersignScreen'),
    },
});
