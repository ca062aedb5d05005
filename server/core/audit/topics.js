// The first pattern that an action matches gives its topic.
const PATTERNS = {
    exports: /export|^people\.codes$/,
    opens: /\.opened$/,
    people: /^(person|people|department|company|token)\./,
    payslips: /^payslip/,
    documents: /^document/,
    kiosks: /^kiosk/,
    other: /./,
};

export const AUDIT_TOPICS = Object.keys(PATTERNS);

/** The topic that the audit log files an action under, such as `people` for `person.deactivated`. */
export const auditTopicOf = (action) => AUDIT_TOPICS.find((topic) => PATTERNS[topic].test(action));
