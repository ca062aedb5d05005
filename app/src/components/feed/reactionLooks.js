export const REACTION_LOOKS = {
    like: { label: 'Like', icon: 'thumbs-up', tone: 'primary' },
    celebrate: { label: 'Celebrate', icon: 'glass-cheers', tone: 'warning' },
    support: { label: 'Support', icon: 'heart', tone: 'pink' },
};
