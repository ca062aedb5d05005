import { erasureSchema } from '../../../../rules/retention';
import SwitchRow from '../../components/common/SwitchRow';
import Text from '../../components/common/Text';
import FormText from '../../components/form/FormText';
import SchemaForm from '../../components/form/SchemaForm';
import SubmitButton from '../../components/form/SubmitButton';
import Card from '../../components/ui/Card';
import FactRow from '../../components/ui/FactRow';
import Loaded from '../../components/ui/Loaded';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import TitledGroup from '../../components/ui/TitledGroup';
import { t } from '../../i18n';
import { dayLabel, numberLabel } from '../../i18n/formats';
import { usePersonQuery } from '../../services/people.service';
import {
    useErasePersonMutation,
    useErasureQuery,
    useSetHoldMutation,
} from '../../services/retention.service';
import { report, toastSuccess } from '../../utils/toast';

const Parts = ({ title, parts, children }) => (
    <TitledGroup title={title}>
        {parts.map(({ name, count }) => (
            <FactRow key={name} label={name} value={numberLabel(count)} />
        ))}
        {children}
    </TitledGroup>
);

function Erasure({
    person: { id, fullName, status },
    erasure: { parts, required, isHeld, canErase },
    onErased,
}) {
    const [setHold] = useSetHoldMutation();
    const [erasePerson] = useErasePersonMutation();
    async function erase(typed) {
        await erasePerson({ id, ...typed }).unwrap();
        toastSuccess(t('Erased'));
        onErased();
    }
    return (
        <Page>
            <Card>
                <Text variant="title">{fullName}</Text>
                <SwitchRow
                    label={t('On hold')}
                    hint={t('Nothing of theirs falls due or can be erased, as during a dispute.')}
                    value={isHeld}
                    onChange={(next) => report(setHold({ id, isHeld: next }))}
                />
            </Card>
            {status !== 'deactivated' && <Strip text={t('Only a deactivated person can be erased.')} />}
            {required.map(
                ({ kind, name, keptUntil }) =>
                    keptUntil && (
                        <Strip
                            key={kind}
                            tone="warning"
                            text={t('{name}: must be kept until {day}.', { name, day: dayLabel(keptUntil) })}
                        />
                    ),
            )}
            <Parts title={t('Erasing removes')} parts={parts.filter(({ isKept }) => !isKept)} />
            <Parts title={t('These stay, with no name')} parts={parts.filter(({ isKept }) => isKept)}>
                <Text color="secondary">
                    {t('Their scores in past climate figures, and what they wrote for the company.')}
                </Text>
            </Parts>
            {canErase && (
                <SchemaForm schema={erasureSchema} onSubmit={erase}>
                    <Card>
                        <FormText
                            name="fullName"
                            label={t('Type their full name to confirm')}
                            hint={t('This cannot be undone.')}
                            kind="name"
                            autoComplete="off"
                        />
                    </Card>
                    <SubmitButton title={t('Erase for good')} tone="error" />
                </SchemaForm>
            )}
        </Page>
    );
}

function ErasePersonScreen({
    navigation,
    route: {
        params: { id },
    },
}) {
    const [person, erasure] = [usePersonQuery(id), useErasureQuery(id, { refetchOnMountOrArgChange: true })];
    return (
        <Screen title={t('Hold or erase')}>
            <Loaded query={erasure.currentData ? person : erasure}>
                {(found) => (
                    <Erasure
                        person={found}
                        erasure={erasure.currentData}
                        onErased={() => navigation.popTo('People')}
                    />
                )}
            </Loaded>
        </Screen>
    );
}

export default ErasePersonScreen;
