import { dayIn } from '../../../../rules/days';
import { daysLeft, EXPIRY_WINDOW_DAYS, expiryLabel } from '../../../../rules/documents';
import { needsConfirming } from '../../../../rules/reach';
import { useSession } from '../../hooks/useSession';
import { dayLabel } from '../../i18n/formats';
import Stack from '../common/Stack';
import Tag from '../ui/Tag';

function expiryTag({ expiresOn }, { timeZone }) {
    const days = daysLeft(expiresOn, dayIn(timeZone, Date.now()));
    const isNear = Math.abs(days) <= EXPIRY_WINDOW_DAYS;
    const farLabel = `${days < 0 ? 'Expired' : 'Valid until'} ${dayLabel(expiresOn)}`;
    const tone = days < 0 ? 'error' : isNear ? 'warning' : 'neutral';
    return { label: isNear ? expiryLabel(days) : farLabel, icon: 'hourglass-half', tone };
}

const CONFIRMED = { label: 'Confirmed', icon: 'check', tone: 'success' };
const OWED = { icon: 'exclamation-circle', tone: 'warning' };

function confirmationTag(document, isOwn) {
    if (isOwn) return needsConfirming(document) ? { ...OWED, label: 'Please confirm' } : CONFIRMED;
    if (document.holderConfirmed === null) return { label: 'Must read', icon: 'clipboard-check' };
    return document.holderConfirmed ? CONFIRMED : { ...OWED, label: 'Not confirmed' };
}

/** What is notable about a document. With `asHr`, the viewer's own standing is left out. */
function DocumentTags({ document, asHr }) {
    const { employee } = useSession();
    const isOwn = !asHr;
    const tags = document.recalledAt
        ? [{ label: 'Recalled', icon: 'undo', tone: 'error' }]
        : [
              isOwn &&
                  document.isNew && { label: document.version > 1 ? 'New version' : 'New', tone: 'primary' },
              document.requiresAck && confirmationTag(document, isOwn),
              document.expiresOn && expiryTag(document, employee.company),
          ].filter(Boolean);
    if (tags.length === 0) return null;
    return (
        <Stack row wrap gap="xs">
            {tags.map((tag) => (
                <Tag key={tag.label} {...tag} />
            ))}
        </Stack>
    );
}

export default DocumentTags;
