import { v4 as newId } from 'uuid';
import { filingSchema } from '../../../../rules/collecting';
import { DOCUMENT_TITLE_MAX } from '../../../../rules/documents';
import { excerpt } from '../../../../rules/text';
import { t } from '../../i18n';
import { useAnswerWithDocumentMutation, useFileAttachmentMutation } from '../../services/collecting.service';
import { useDocumentsInfiniteQuery } from '../../services/documents.service';
import { report, toastSuccess } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import { ExpiryField, NameFields } from '../documents/DocumentFields';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import BlankSlate from '../ui/BlankSlate';
import Card from '../ui/Card';
import { ask, offer } from '../ui/dialogs';
import Loaded from '../ui/Loaded';
import MenuRow from '../ui/MenuRow';
import { useRows } from '../ui/PagedList';

/** The PDFs and photos that a request's author has attached to it. */
const pagesIn = ({ files, timeline, employeeId }) =>
    [
        ...files,
        ...timeline.flatMap((entry) => (entry.authorId === employeeId ? (entry.files ?? []) : [])),
    ].filter(({ mime }) => mime === 'application/pdf' || mime.startsWith('image/'));

function TheirDocuments({ employeeId, onChoose }) {
    const query = useDocumentsInfiniteQuery({ employeeId, kind: 'personal' });
    const documents = useRows(query);
    return (
        <Loaded query={query}>
            {() =>
                documents.length === 0 ? (
                    <BlankSlate icon="folder-open" title={t('No documents yet')} />
                ) : (
                    <Card flush>
                        {documents.map(({ id, title }) => (
                            <MenuRow key={id} icon="file-alt" title={title} onPress={() => onChoose(id)} />
                        ))}
                        {query.hasNextPage && (
                            <ActionButton
                                small
                                kind="plain"
                                title={t('Show more')}
                                onPress={query.fetchNextPage}
                            />
                        )}
                    </Card>
                )
            }
        </Loaded>
    );
}

/** For HR on a request: saves an attachment to its author's file, or answers with a document from that file. */
function RequestFileTools({ request }) {
    const [fileAttachment] = useFileAttachmentMutation();
    const [answer, { isLoading }] = useAnswerWithDocumentMutation();
    const pages = pagesIn(request);

    async function save({ fileId, name }) {
        const title = excerpt(name.replace(/\.\w+$/, ''), DOCUMENT_TITLE_MAX);
        const initialValues = { id: newId(), fileId, title, category: 'other' };
        const send = (filing) => fileAttachment({ to: request.id, ...filing }).unwrap();
        const saved = await ask(t('Save to their file'), (close) => (
            <SchemaForm
                schema={filingSchema}
                initialValues={initialValues}
                onSubmit={(filing) => send(filing).then(close)}
            >
                <NameFields />
                <ExpiryField />
                <SubmitButton title={t('Save')} />
            </SchemaForm>
        ));
        if (saved) toastSuccess(t('Saved'));
    }
    const choosePage = () =>
        pages.length === 1
            ? save(pages[0])
            : offer(
                  t('Save to their file'),
                  pages.map((file) => ({ title: file.name, icon: 'file-alt', run: () => save(file) })),
              );
    async function chooseAnswer() {
        const documentId = await ask(t('Send from their file'), (choose) => (
            <TheirDocuments employeeId={request.employeeId} onChoose={choose} />
        ));
        if (documentId) await report(answer({ to: request.id, id: newId(), documentId }));
    }
    return (
        <Stack row wrap gap="sm">
            {pages.length > 0 && (
                <ActionButton
                    small
                    kind="tinted"
                    icon="folder-plus"
                    title={t('Save to their file')}
                    onPress={choosePage}
                />
            )}
            <ActionButton
                small
                kind="tinted"
                icon="file-export"
                title={t('Send from their file')}
                busy={isLoading}
                onPress={chooseAnswer}
            />
        </Stack>
    );
}

export default RequestFileTools;
