import { useNavigation } from '@react-navigation/native';
import { PERSON_STATUS_LOOKS, rightsOf } from '../../config/labels';
import { t } from '../../i18n';
import { dayLabel, listLabel } from '../../i18n/formats';
import { mailFailureText } from '../../utils/mailFailures';
import ArchiveButton from '../documents/ArchiveButton';
import Card from '../ui/Card';
import MenuRow from '../ui/MenuRow';
import Page from '../ui/Page';
import Strip from '../ui/Strip';
import Tag from '../ui/Tag';
import TitledGroup from '../ui/TitledGroup';
import AccessRows from './AccessRows';
import DataButton from './DataButton';
import PersonHero from './PersonHero';

const CLEARS_ADD_BUTTON = { paddingBottom: 88 };

const leavingText = ({ leavingDay, filesUntilDay }) =>
    filesUntilDay
        ? t('Leaving day: {day}. Last day for their files: {lastDay}.', {
              day: dayLabel(leavingDay),
              lastDay: dayLabel(filesUntilDay),
          })
        : t('Leaving day: {day}.', { day: dayLabel(leavingDay) });

/** Who a person is, and what the viewer may do about them. */
function PersonDetails({ person, onRefresh }) {
    const navigation = useNavigation();
    const { id, can } = person;
    return (
        <Page onRefresh={onRefresh} style={CLEARS_ADD_BUTTON}>
            <PersonHero person={person}>
                {person.status !== 'active' && <Tag {...PERSON_STATUS_LOOKS[person.status]} />}
            </PersonHero>
            {Boolean(person.leavingDay) && <Strip icon="door-open" text={leavingText(person)} />}
            {can.edit && person.mailFailure && person.status !== 'deactivated' && (
                <Strip tone="warning" icon="envelope" text={mailFailureText(person.mailFailure)} />
            )}
            {can.edit && (
                <Card flush>
                    <MenuRow
                        icon="user-edit"
                        title={t('Edit details')}
                        hint={t('Name, contact, place, role and leaving day')}
                        onPress={() => navigation.navigate('EditPerson', { id })}
                    />
                </Card>
            )}
            {can.edit && (
                <TitledGroup title={t('Access')} flush>
                    {can.grant && (
                        <MenuRow
                            icon="user-shield"
                            tone="violet"
                            title={t('Rights')}
                            hint={
                                listLabel(rightsOf(person).map(({ label }) => label)) || t('None over others')
                            }
                            onPress={() => navigation.navigate('Rights', { id })}
                        />
                    )}
                    <AccessRows person={person} />
                    {can.erase && (
                        <MenuRow
                            icon="eraser"
                            tone="error"
                            title={t('Hold or erase')}
                            onPress={() => navigation.navigate('ErasePerson', { id })}
                        />
                    )}
                </TitledGroup>
            )}
            {(can.seeDocuments || can.seePayslips) && (
                <ArchiveButton
                    small
                    title={t('Download their files as a ZIP')}
                    url="/document-archives"
                    params={{ employeeId: id }}
                />
            )}
            {can.exportData && <DataButton employeeId={id} />}
        </Page>
    );
}

export default PersonDetails;
