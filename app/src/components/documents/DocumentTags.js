import { daysLeft, EXPIRY_WINDOW_DAYS } from '../../../../rules/documents';
import { needsConfirming } from '../../../../rules/reach';
import { useCompanyToday } from '../../hooks/useCompanyToday';
import { t } from '../../i18n';
import Stack from '../common/Stack';
import Tag from '../ui/Tag';
import { expiryLook } from './expiryLook';
import { usePin } from './usePins';

const OWED = { icon: 'exclamation-circle', tone: 'warning' };

function owedTag(document, asHr) {
    const [lack, request] = document.requiresSignature
        ? [t('Not signed'), t('Please sign')]
        : [t('Not confirmed'), t('Please confirm')];
    if (asHr) return document.holderConfirmed === false && { ...OWED, label: lack };
    return needsConfirming(document) && { ...OWED, label: request };
}

/** What a document asks of someone. With `asHr`, the viewer's own standing is left out. */
function DocumentTags({ document, asHr }) {
    const today = useCompanyToday();
    const { recalledAt, requiresAck, isNew, version, expiresOn } = document;
    const news = !asHr && isNew && { label: version > 1 ? t('New version') : t('New'), tone: 'primary' };
    const isExpiring = expiresOn && daysLeft(expiresOn, today) <= EXPIRY_WINDOW_DAYS;
    const { isPinned, isKept } = usePin(document);
    const unkept = !asHr &&
        isPinned &&
        !isKept && { label: t('Open to keep offline'), icon: 'thumbtack', tone: 'warning' };
    const tags = recalledAt
        ? [{ label: t('Recalled'), icon: 'undo', tone: 'error' }]
        : [
              (requiresAck && owedTag(document, asHr)) || news,
              isExpiring && expiryLook(expiresOn, today),
              unkept,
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
