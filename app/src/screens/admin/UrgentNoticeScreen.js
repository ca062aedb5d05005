import { useForm } from 'react-final-form';
import { useDispatch } from 'react-redux';
import { POST_TEXT_MAX, POST_TITLE_MAX, audienceFieldsOf, postFormSchema } from '../../../../rules/posts';
import { hasSameWords } from '../../../../rules/translations';
import { useFirstAudience } from '../../components/audience/audienceWords';
import Labelled from '../../components/common/Labelled';
import FormAudience from '../../components/form/FormAudience';
import FormText from '../../components/form/FormText';
import LeaveGuard from '../../components/form/LeaveGuard';
import SchemaForm from '../../components/form/SchemaForm';
import SubmitButton from '../../components/form/SubmitButton';
import Card from '../../components/ui/Card';
import Page from '../../components/ui/Page';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import Outlook from '../../components/urgent/Outlook';
import { RollCallSwitch } from '../../components/urgent/UrgentFields';
import { useNewId } from '../../hooks/useNewId';
import { t } from '../../i18n';
import { savePost } from '../../services/feed.service';
import { usePostTemplatesQuery } from '../../services/writing.service';

const starter = (title, text, rollCall) => ({ id: title, name: title, content: { title, text, rollCall } });

const starters = () => [
    starter(
        t('Leave the building'),
        t('Leave the building now by the nearest safe exit, and go to the assembly point.'),
        true,
    ),
    starter(t('Stay inside'), t('Stay inside, close doors and windows, and wait for instructions.'), true),
    starter(t('Site closed'), t('The site is closed. Do not come in until you hear from us.'), false),
];

function Templates({ chosen }) {
    const form = useForm();
    const own = usePostTemplatesQuery().data?.filter(({ content }) => content.urgent) ?? [];
    const templates = [...own, ...starters()];
    function use(id) {
        const template = templates.find((one) => one.id === id);
        const { title, text = '', rollCall = false } = template.content;
        const values = Object.entries({ template, title: title ?? '', text, rollCall });
        form.batch(() => values.forEach(([name, value]) => form.change(name, value)));
    }
    const options = templates.map(({ id, name }) => ({ value: id, label: name }));
    return (
        <Labelled label={t('Templates')}>
            <Pills label={t('Templates')} options={options} value={chosen?.id} onChange={use} />
        </Labelled>
    );
}

/** A template's translations say what it said, so they go only with its own words. */
const losesTranslations = ({ template, title, text }) =>
    Boolean(template?.content.translations) &&
    !hasSameWords({ title: title || null, text }, template.content);

const inputOf = ({ template, ...values }) => ({
    ...template?.content,
    ...(losesTranslations({ template, ...values }) && { translations: null }),
    ...values,
    isAnnouncement: true,
    urgent: true,
});

/** The short way to an urgent notice: a template, then Send. */
function UrgentNoticeScreen({ navigation }) {
    const dispatch = useDispatch();
    const id = useNewId();
    const firstValues = { title: '', text: '', rollCall: false, audience: useFirstAudience('announce') };
    async function send({ audience, ...fields }) {
        const post = await dispatch(savePost(null, { ...fields, ...audienceFieldsOf(audience), id }));
        return () => navigation.replace(post.rollCall ? 'RollCall' : 'Post', { id });
    }
    return (
        <SchemaForm schema={postFormSchema} initialValues={firstValues} toInput={inputOf} onSubmit={send}>
            {({ values }) => (
                <Screen
                    title={t('Urgent notice')}
                    footer={<SubmitButton tone="error" icon="exclamation-triangle" title={t('Send now')} />}
                >
                    <Page>
                        <LeaveGuard />
                        <Card edge="error">
                            <Templates chosen={values.template} />
                            <FormText name="title" label={t('Title')} limit={POST_TITLE_MAX} />
                            <FormText multiline name="text" label={t('Message')} limit={POST_TEXT_MAX} />
                            {losesTranslations(values) && (
                                <Strip
                                    tone="warning"
                                    text={t('You changed the words, so it goes without its translations.')}
                                />
                            )}
                            <RollCallSwitch />
                        </Card>
                        <Card>
                            <FormAudience name="audience" permission="announce" />
                            <Outlook audience={values.audience} />
                        </Card>
                    </Page>
                </Screen>
            )}
        </SchemaForm>
    );
}

export default UrgentNoticeScreen;
