import { useEffect } from 'react';
import { SECOND } from '../../../../rules/days';
import { welcomeLettersSchema } from '../../../../rules/roster';
import Text from '../../components/common/Text';
import FormSwitch from '../../components/form/FormSwitch';
import FormUnit from '../../components/form/FormUnit';
import SchemaForm from '../../components/form/SchemaForm';
import SubmitButton from '../../components/form/SubmitButton';
import CodesButton from '../../components/people/CodesButton';
import LettersRun from '../../components/roster/LettersRun';
import Loaded from '../../components/ui/Loaded';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import TitledGroup from '../../components/ui/TitledGroup';
import { t } from '../../i18n';
import { useLettersQuery, useMakeLettersMutation } from '../../services/roster.service';

function WelcomeLettersScreen() {
    const query = useLettersQuery();
    const [makeLetters] = useMakeLettersMutation();
    const { refetch } = query;
    const isMaking = query.data?.run?.state === 'making';
    useEffect(() => {
        const timer = isMaking && setInterval(refetch, SECOND);
        return () => clearInterval(timer);
    }, [isMaking, refetch]);
    return (
        <Screen title={t('Welcome letters')}>
            <Loaded query={query}>
                {({ run }) => (
                    <Page>
                        {run && <LettersRun run={run} />}
                        <SchemaForm
                            schema={welcomeLettersSchema}
                            initialValues={welcomeLettersSchema.parse({})}
                            onSubmit={(choice) => makeLetters(choice).unwrap()}
                        >
                            {!isMaking && (
                                <TitledGroup title={t('One PDF, a page a person')} icon="qrcode">
                                    <Text color="secondary">
                                        {t(
                                            'Each page has a QR code and three steps, in the person’s language. They are sorted by site and department.',
                                        )}
                                    </Text>
                                    <FormSwitch
                                        name="onlyNotJoined"
                                        label={t('Only those who have not joined')}
                                    />
                                    <FormSwitch
                                        name="onlyWithoutEmail"
                                        label={t('Only those without an e-mail address')}
                                    />
                                    <FormUnit name="siteId" kind="site" />
                                    <FormUnit name="departmentId" kind="department" />
                                    <SubmitButton title={t('Make the letters')} />
                                </TitledGroup>
                            )}
                        </SchemaForm>
                        <CodesButton kind="plain" />
                    </Page>
                )}
            </Loaded>
        </Screen>
    );
}

export default WelcomeLettersScreen;
