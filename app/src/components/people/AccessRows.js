import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import {
    useDeactivatePersonMutation,
    useNewCodeMutation,
    useReactivatePersonMutation,
} from '../../services/people.service';
import { useResetFactorMutation } from '../../services/signIns.service';
import { toastError, toastSuccess } from '../../utils/toast';
import { confirm, offer } from '../ui/dialogs';
import MenuRow from '../ui/MenuRow';
import { showCode } from './showCode';

/** Resolves to the options of a new code, or to nothing if the admin thinks better of it. */
async function askAboutCode({ fullName, email, status }, sendsMail) {
    const title = t('New code for {name}', { name: fullName });
    const hidesMoods = t('Using it also hides their earlier anonymous moods from the account.');
    const isReset = status !== 'invited';
    if (isReset && sendsMail && email) {
        return offer(title, [
            {
                title: t('Send it by e-mail only'),
                hint: email,
                icon: 'envelope',
                run: () => ({ byMailOnly: true }),
            },
            { title: t('Show it to me too'), hint: hidesMoods, icon: 'eye', run: () => ({}) },
        ]);
    }
    const message = isReset
        ? `${t('The code sets a new password and signs them out everywhere.')} ${hidesMoods}`
        : t('Their earlier code stops working.');
    return (await confirm({ title, message, action: t('Create code') })) && {};
}

/** What an admin can do about a person's way in: a new code, a lost second factor, deactivating and reactivating. */
function AccessRows({ person }) {
    const { id, fullName: name, status } = person;
    const { id: myId, company } = useSession().employee;
    const [resetFactor] = useResetFactorMutation();
    const [newCode] = useNewCodeMutation();
    const [deactivatePerson] = useDeactivatePersonMutation();
    const [reactivatePerson] = useReactivatePersonMutation();
    const showOrSay = (reply, title, done) =>
        reply.inviteCode ? showCode(title, reply) : toastSuccess(done);

    async function giveCode() {
        const options = await askAboutCode(person, company.sendsMail);
        if (!options) return;
        showOrSay(
            await newCode({ id, ...options }).unwrap(),
            t('New code'),
            t('A code is being sent to {email}. This page will say so if it fails.', { email: person.email }),
        );
    }
    async function turnOffFactor() {
        const title = t('Turn off two-step sign-in for {name}?', { name });
        const message = t(
            'Make sure that it is they who ask. They are signed out and told, and it goes in the audit log.',
        );
        if (!(await confirm({ title, message, action: t('Turn off'), danger: true }))) return;
        await resetFactor(id).unwrap();
        toastSuccess(t('Saved'));
    }
    async function deactivate() {
        const message = t('They are signed out everywhere at once. Their posts stay.');
        if (
            !(await confirm({
                title: t('Deactivate {name}?', { name }),
                message,
                action: t('Deactivate'),
                danger: true,
            }))
        )
            return;
        await deactivatePerson({ id }).unwrap();
        toastSuccess(t('{name} no longer has access', { name }));
    }
    async function reactivate() {
        const message = t('They can sign in again, and see their documents and payslips.');
        if (!(await confirm({ title: t('Reactivate {name}?', { name }), message, action: t('Reactivate') })))
            return;
        showOrSay(
            await reactivatePerson({ id }).unwrap(),
            t('Invited again'),
            t('{name} has access again', { name }),
        );
    }

    const rows =
        status === 'deactivated'
            ? [{ title: t('Reactivate'), icon: 'user-check', tone: 'success', run: reactivate }]
            : [
                  {
                      title: t('New code'),
                      hint: status === 'invited' ? t('For a lost invite') : t('For a lost password'),
                      icon: 'key',
                      tone: 'warning',
                      run: giveCode,
                  },
                  person.hasSecondFactor &&
                      id !== myId && {
                          title: t('Turn off two-step sign-in'),
                          hint: t('For a lost phone'),
                          icon: 'shield-alt',
                          tone: 'warning',
                          run: turnOffFactor,
                      },
                  { title: t('Deactivate'), icon: 'user-slash', tone: 'error', run: deactivate },
              ];
    return rows
        .filter(Boolean)
        .map(({ run, ...row }) => (
            <MenuRow key={row.title} {...row} onPress={() => run().catch(toastError)} />
        ));
}

export default AccessRows;
