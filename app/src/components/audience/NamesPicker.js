import { EVERYONE } from '../../../../rules/audiences';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import { useAudienceMembersQuery } from '../../services/units.service';
import { toggled } from '../../utils/toggled';
import ChoiceField, { Choice, ChoiceList } from '../common/ChoiceField';
import SearchBox from '../common/SearchBox';
import Loaded from '../ui/Loaded';
import { namesLabel, useAudiencePreview } from './audienceWords';

function People({ permission, named, value, onChange }) {
    const { q, box } = useSearch();
    const choiceOf = ({ id, fullName, employeeNumber }) => (
        <Choice
            key={id}
            multiple
            title={fullName}
            hint={employeeNumber}
            checked={value.includes(id)}
            onPress={() => onChange(toggled(value, id))}
        />
    );
    return (
        <>
            <SearchBox label={t('Search by name or number')} {...box} />
            <Loaded query={useAudienceMembersQuery({ audience: EVERYONE, permission, q })}>
                {({ items, nextCursor }) => (
                    <ChoiceList
                        multiple
                        label={t('Named people')}
                        note={
                            nextCursor
                                ? t('Type a name to see others.')
                                : !items.length && t('No one matches.')
                        }
                    >
                        {!q && named.filter(({ id }) => !items.some((item) => item.id === id)).map(choiceOf)}
                        {items.map(choiceOf)}
                    </ChoiceList>
                )}
            </Loaded>
        </>
    );
}

/** Chooses the people whom an audience names. `value` is a list of ids. */
function NamesPicker({ permission, value, onChange }) {
    const { data } = useAudiencePreview({ ...EVERYONE, employeeIds: value }, permission);
    const named = data?.named.filter(({ id }) => value.includes(id)) ?? [];
    return (
        <ChoiceField label={t('Named people')} text={namesLabel(named)} placeholder={t('No one by name')}>
            {() => <People {...{ permission, named, value, onChange }} />}
        </ChoiceField>
    );
}

export default NamesPicker;
