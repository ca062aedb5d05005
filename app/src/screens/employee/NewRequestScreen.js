import { useDispatch } from 'react-redux';
import {
    MOST_ATTACHMENTS,
    REQUEST_TEXT_MAX,
    REQUEST_TITLE_MAX,
    newRequestSchema,
} from '../../../../rules/requests';
import { excerpt } from '../../../../rules/text';
import RoundButton from '../../components/common/RoundButton';
import FormCalendar from '../../components/form/FormCalendar';
import FormChoice from '../../components/form/FormChoice';
import FormFiles from '../../components/form/FormFiles';
import FormScreen from '../../components/form/FormScreen';
import FormText from '../../components/form/FormText';
import { ATTACHMENTS } from '../../components/requests/attachments';
import LinkedItem from '../../components/requests/LinkedItem';
import { LINKED_ITEM_LOOKS, REQUEST_TYPE_LOOKS } from '../../components/requests/looks';
import Card from '../../components/ui/Card';
import Strip from '../../components/ui/Strip';
import { optionsOf } from '../../config/labels';
import { useQueued } from '../../hooks/useQueued';
import { t } from '../../i18n';
import { queueRequest } from '../../services/requests.service';

function firstValues({ subjectType, subjectId, title = '' }) {
    const linked = LINKED_ITEM_LOOKS[subjectType];
    return {
        type: linked?.type ?? 'time_off',
        title: excerpt(title, REQUEST_TITLE_MAX),
        description: '',
        ...(linked && { subjectType, subjectId }),
    };
}

const toInput = ({ startDate, endDate, subjectType, subjectId, ...values }) => ({
    ...values,
    ...(values.type === 'time_off' && { startDate, endDate }),
    ...(subjectId && { subjectType, subjectId }),
});

/** Its params are `{ subjectType, subjectId, title? }` to ask about an item, or the `slot` of a refused request. */
function NewRequestScreen({ navigation, route: { params = {} } }) {
    const dispatch = useDispatch();
    const refused = useQueued('request').find(({ slot }) => slot === params.slot);
    async function send(body, { files }) {
        await dispatch(queueRequest(body, files, refused?.slot));
        return () => navigation.popTo('Home', { screen: 'Requests' });
    }
    return (
        <FormScreen
            title={t('New request')}
            submit={t('Send request')}
            schema={newRequestSchema}
            initialValues={refused ? { ...refused.body, files: refused.files } : firstValues(params)}
            toInput={toInput}
            onSubmit={send}
        >
            {({ values, form }) => (
                <>
                    {Boolean(values.subjectId) && (
                        <LinkedItem
                            subjectType={values.subjectType}
                            hint={t('It is linked from your request.')}
                            trailing={
                                <RoundButton
                                    bare
                                    icon="times"
                                    label={t('Remove the link')}
                                    onPress={() => form.change('subjectId', undefined)}
                                />
                            }
                        />
                    )}
                    <Card>
                        <FormChoice name="type" label={t('Type')} options={optionsOf(REQUEST_TYPE_LOOKS)} />
                        {values.type === 'time_off' && (
                            <>
                                <FormCalendar name="startDate" label={t('Start date')} />
                                <FormCalendar name="endDate" label={t('End date')} />
                            </>
                        )}
                    </Card>
                    <Card>
                        <FormText name="title" label={t('Title')} limit={REQUEST_TITLE_MAX} />
                        <FormText
                            name="description"
                            label={t('Description')}
                            multiline
                            limit={REQUEST_TEXT_MAX}
                        />
                        <FormFiles
                            name="files"
                            label={t('Attachments (optional)')}
                            hint={t('Up to {most} PDFs, photos, spreadsheets or Word files.', {
                                most: MOST_ATTACHMENTS,
                            })}
                            action={t('Attach files')}
                            {...ATTACHMENTS}
                        />
                    </Card>
                    <Strip icon="lock" text={t('Only you and HR can see this request.')} />
                </>
            )}
        </FormScreen>
    );
}

export default NewRequestScreen;
