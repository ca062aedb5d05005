import { useForm } from 'react-final-form';
import { isReleased } from '../../../../../rules/posts';
import { t } from '../../../i18n';
import ActionButton from '../../common/ActionButton';
import Stack from '../../common/Stack';
import FormAudience from '../../form/FormAudience';
import FormCalendar from '../../form/FormCalendar';
import FormMoment from '../../form/FormMoment';
import FormSwitch from '../../form/FormSwitch';
import Card from '../../ui/Card';
import { ask } from '../../ui/dialogs';
import UrgentFields from '../../urgent/UrgentFields';
import { useHasPane } from './FormPage';
import MailField from './MailField';
import Preview from './Preview';
import QuestionFields from './QuestionFields';
import { KeepAsTemplate } from './templates';
import TranslationFields from './TranslationFields';

/** Whom an announcement is for, how it is shown, and when it goes out. `post` is the one being edited, if any, and `openCode` the language being translated. */
function AnnouncementFields({ values, post, openCode, onOpen }) {
    const form = useForm();
    const hasPane = useHasPane();
    const isOut = Boolean(post) && isReleased(post);
    const mayEnd = !values.urgent || Boolean(post?.allClearAt);
    const preview = () => ask(t('Preview'), () => <Preview {...{ post, values }} language={openCode} />);
    async function saveDraft() {
        form.change('draft', true);
        await form.submit();
        form.change('draft', false);
    }
    const button = (title, icon, onPress) => (
        <Stack fill>
            <ActionButton small kind="tinted" icon={icon} title={title} onPress={onPress} />
        </Stack>
    );
    return (
        <>
            <Card>
                <FormAudience name="audience" permission="announce" />
            </Card>
            <UrgentFields {...{ values, post }} />
            <TranslationFields {...{ values, openCode, onOpen }} />
            <Card>
                {!values.urgent && (
                    <FormSwitch
                        name="requiresAck"
                        label={t('Must read')}
                        hint={t('Each person confirms with one tap.')}
                    />
                )}
                {values.requiresAck && !values.urgent && (
                    <FormCalendar optional name="ackDueDay" label={t('Due date (optional)')} />
                )}
                {values.requiresAck && isOut && post.requiresAck && !post.rollCall && (
                    <FormSwitch
                        name="askAgain"
                        label={t('Ask everyone to confirm again')}
                        hint={t('If the title, text or files change. Turn it off for a typo.')}
                    />
                )}
                <MailField requiresAck={values.requiresAck || values.urgent} />
            </Card>
            {values.requiresAck && !values.urgent && <QuestionFields />}
            <Card>
                {!values.urgent && <FormSwitch name="pinned" label={t('Pin to the top')} />}
                {values.pinned && !values.urgent && (
                    <FormMoment
                        name="pinnedUntil"
                        label={t('Pinned until')}
                        choices={[t('No end date'), t('A set time')]}
                        daysAhead={7}
                    />
                )}
                <FormSwitch name="commentsEnabled" label={t('Allow comments')} />
                {values.commentsEnabled && (
                    <FormSwitch
                        name="privateReplies"
                        label={t('Private replies')}
                        hint={t(
                            'A private reply is seen only by its writer and those who manage this announcement.',
                        )}
                    />
                )}
            </Card>
            {(!isOut || mayEnd) && (
                <Card>
                    {!isOut && (
                        <FormMoment
                            name="publishAt"
                            label={t('Goes out')}
                            choices={[t('Now'), t('Later')]}
                            daysAhead={1}
                        />
                    )}
                    {mayEnd && (
                        <FormMoment
                            name="endsAt"
                            label={t('Leaves the feed')}
                            choices={[t('Never'), t('On a date')]}
                            daysAhead={14}
                        />
                    )}
                </Card>
            )}
            <Stack row gap="sm">
                {!hasPane && button(t('Preview'), 'eye', preview)}
                {!isOut &&
                    button(
                        post?.state === 'scheduled' ? t('Move to drafts') : t('Save draft'),
                        'save',
                        saveDraft,
                    )}
            </Stack>
            <KeepAsTemplate values={values} />
        </>
    );
}

export default AnnouncementFields;
