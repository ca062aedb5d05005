export const SETTINGS_HELP = `
Settings, from the environment:
  HR_HUB_DATA, HR_HUB_HOST, HR_HUB_PORT   defaults for the flags of those names
  HR_HUB_PUBLIC_URL     the address that people use, such as https://hr.example.com
  HR_HUB_TRUST_PROXY    the proxies whose X-Forwarded-* headers count, such as loopback
  HR_HUB_DATABASE_URL   PostgreSQL, in place of SQLite in the data folder
  HR_HUB_S3_ENDPOINT, HR_HUB_S3_BUCKET, HR_HUB_S3_ACCESS_KEY_ID, HR_HUB_S3_SECRET_ACCESS_KEY,
  HR_HUB_S3_REGION      an S3-compatible store, in place of files in the data folder
  HR_HUB_SMTP_URL       the mail server, such as smtps://user:password@mail.example.com
  HR_HUB_MAIL_FROM      the sender of e-mails
  HR_HUB_MAIL_PER_MINUTE
                        the most e-mails to send a minute; 30 for Microsoft 365
  HR_HUB_SEAL_FILE      a PEM file with the key and certificate that seal signed documents
  HR_HUB_LOCALES        a folder of catalogues that add languages or change wording
  HR_HUB_LOG_LEVEL      debug, info (the default), warn, error or silent`;
