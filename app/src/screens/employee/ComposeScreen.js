import { useDispatch } from 'react-redux';
import { POST_TEXT_MAX, POST_TITLE_MAX, newPostSchema } from '../../../../rules/posts';
import { isStaff } from '../../../../rules/roles';
import FormAudience from '../../components/form/FormAudience';
import FormScreen from '../../components/form/FormScreen';
import FormSwitch from '../../components/form/FormSwitch';
import FormText from '../../components/form/FormText';
import Card from '../../components/ui/Card';
import { useSession } from '../../hooks/useSession';
import { queuePost } from '../../services/feed.service';

const toInput = (values) => (values.isAnnouncement ? values : { text: values.text });

function ComposeScreen({ navigation }) {
    const dispatch = useDispatch();
    const { employee } = useSession();
    async function publish(body) {
        await dispatch(queuePost(body));
        navigation.goBack();
    }
    return (
        <FormScreen
            title="New post"
            submit="Publish"
            schema={newPostSchema}
            toInput={toInput}
            onSubmit={publish}
        >
            {({ values }) => (
                <>
                    <Card>
                        {values.isAnnouncement && (
                            <FormText name="title" label="Title (optional)" limit={POST_TITLE_MAX} />
                        )}
                        <FormText name="text" label="Message" multiline limit={POST_TEXT_MAX} />
                    </Card>
                    {isStaff(employee) && (
                        <Card>
                            <FormSwitch
                                name="isAnnouncement"
                                label="Announcement"
                                hint="From HR, with a notification."
                            />
                            {values.isAnnouncement && <FormSwitch name="pinned" label="Pin to the top" />}
                            {values.isAnnouncement && <FormAudience name="audienceDeptIds" />}
                        </Card>
                    )}
                </>
            )}
        </FormScreen>
    );
}

export default ComposeScreen;
