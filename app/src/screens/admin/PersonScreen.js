import AccessRows from '../../components/people/AccessRows';
import PersonHero from '../../components/people/PersonHero';
import Card from '../../components/ui/Card';
import Loaded from '../../components/ui/Loaded';
import MenuRow from '../../components/ui/MenuRow';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import Tag from '../../components/ui/Tag';
import TitledGroup from '../../components/ui/TitledGroup';
import { PERSON_STATUS_LOOKS, rightsOf } from '../../config/labels';
import { t } from '../../i18n';
import { listLabel } from '../../i18n/formats';
import { usePersonQuery } from '../../services/people.service';
import { mailFailureText } from '../../utils/mailFailures';

function PersonScreen({ navigation, route }) {
    const { id } = route.params;
    const query = usePersonQuery(id);
    const open = (screen) => () => navigation.navigate(screen, { id });
    return (
        <Screen title={t('Person')}>
            <Loaded query={query}>
                {(person) => (
                    <Page onRefresh={query.refetch}>
                        <PersonHero person={person} />
                        {person.mailFailure && person.status !== 'deactivated' && (
                            <Strip
                                tone="warning"
                                icon="envelope"
                                text={mailFailureText(person.mailFailure)}
                            />
                        )}
                        <Card flush>
                            <MenuRow
                                icon="user-edit"
                                title={t('Edit details')}
                                hint={t('Name, e-mail, number, site, department, groups and role')}
                                onPress={open('EditPerson')}
                            />
                            <MenuRow
                                icon="folder-open"
                                tone="info"
                                title={t('Documents and payslips')}
                                onPress={open('EmployeeFile')}
                            />
                        </Card>
                        <TitledGroup
                            title={t('Access')}
                            flush
                            action={<Tag {...PERSON_STATUS_LOOKS[person.status]} />}
                        >
                            {person.role === 'employee' && (
                                <MenuRow
                                    icon="user-shield"
                                    tone="violet"
                                    title={t('Rights')}
                                    hint={
                                        listLabel(rightsOf(person).map(({ label }) => label)) ||
                                        t('None over others')
                                    }
                                    onPress={open('Rights')}
                                />
                            )}
                            <AccessRows person={person} />
                        </TitledGroup>
                    </Page>
                )}
            </Loaded>
        </Screen>
    );
}

export default PersonScreen;
