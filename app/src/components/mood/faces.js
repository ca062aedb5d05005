const FACES = [
    { label: 'Awful', icon: 'sad-tear', tone: 'error' },
    { label: 'Low', icon: 'frown', tone: 'warning' },
    { label: 'Okay', icon: 'meh', tone: 'info' },
    { label: 'Good', icon: 'smile', tone: 'cyan' },
    { label: 'Great', icon: 'grin-beam', tone: 'success' },
];

export const SCORES = FACES.map((face, index) => index + 1);

/** The face of a score, or the one nearest to an average. */
export const faceOf = (score) => FACES[Math.round(score) - 1];
