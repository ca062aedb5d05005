import { useState } from 'react';
import { isEveryone } from '../../../../rules/audiences';
import { counted, numberLabel } from '../../../../rules/text';
import { useSearch } from '../../hooks/useSearch';
import { useAudienceMembersQuery } from '../../services/units.service';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import PeopleFound from '../people/PeopleFound';
import Strip from '../ui/Strip';
import { namesLabel, useAudiencePreview, useAudienceUnits } from './audienceWords';

/** Who an audience's units mean, by which of the three it has. */
const WHO = {
    '': () => '',
    sites: ({ sites }) => `Everyone at ${sites}.`,
    departments: ({ departments }) => `Everyone in ${departments}.`,
    groups: ({ groups }) => `Everyone in ${groups}.`,
    'sites departments': ({ sites, departments }) => `Everyone in ${departments} at ${sites}.`,
    'sites groups': ({ sites, groups }) => `Everyone in ${groups} at ${sites}.`,
    'departments groups': ({ departments, groups }) => `Everyone in ${departments} who is also in ${groups}.`,
    'sites departments groups': ({ sites, departments, groups }) =>
        `Everyone in ${departments} at ${sites} who is also in ${groups}.`,
};

function sentencesOf(audience, units, { count, neverSignedIn, named }) {
    const given = Object.entries(units).filter(([, names]) => names.length > 0);
    const either = Object.fromEntries(given.map(([kind, names]) => [kind, names.join(' or ')]));
    return [
        isEveryone(audience) ? 'Everyone in the company.' : WHO[Object.keys(either).join(' ')](either),
        named.length > 0 && `By name: ${namesLabel(named)}.`,
        count === 0 ? 'That is no one at present.' : `That is ${counted(count, 'person', 'people')}.`,
        neverSignedIn > 0 &&
            `${numberLabel(neverSignedIn)} of them ${neverSignedIn === 1 ? 'has' : 'have'} never signed in.`,
    ];
}

function Members({ audience, permission }) {
    const { q, box } = useSearch();
    return <PeopleFound box={box} query={useAudienceMembersQuery({ audience, permission, q })} />;
}

/** Says who an audience is, how many they are and how many have never signed in, with their names a tap away. */
function AudienceSummary({ audience, permission }) {
    const [isListed, setListed] = useState(false);
    const units = useAudienceUnits(audience);
    const { currentData: preview, error, isUninitialized } = useAudiencePreview(audience, permission);
    if (isUninitialized) return null;
    if (error) return <Strip tone="warning" text={error.message} />;
    if (!preview || !units) return <Strip icon="users" tone="neutral" text="Counting…" />;
    if (!preview.isAllowed)
        return (
            <Strip
                tone="error"
                text="This goes past the sites and departments that you are responsible for."
            />
        );
    const toggle = (
        <ActionButton
            small
            kind="plain"
            title={isListed ? 'Hide' : 'Names'}
            label={isListed ? 'Hide their names' : 'Show their names'}
            onPress={() => setListed(!isListed)}
        />
    );
    return (
        <Stack>
            <Strip
                icon="users"
                tone={preview.count > 0 ? 'primary' : 'warning'}
                text={sentencesOf(audience, units, preview).filter(Boolean).join(' ')}
                action={preview.count > 0 && toggle}
            />
            {isListed && <Members audience={audience} permission={permission} />}
        </Stack>
    );
}

export default AudienceSummary;
