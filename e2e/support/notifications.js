/** Runs in the page: stands in for the browser's notifications, which a headless one cannot show, and keeps each in `raised`. */
export function recordNotifications() {
    window.raised = [];
    window.Notification = class extends window.Notification {
        static permission = 'granted';

        constructor(...given) {
            super(...given);
            window.raised.push(this);
        }
    };
}
