<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="color-scheme" content="light dark" />
        <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
        <meta name="theme-color" content="#181E2C" media="(prefers-color-scheme: dark)" />
        <link rel="icon" href="/icon.svg" />
        <link rel="apple-touch-icon" href="/icon-touch.png" />
        <link rel="manifest" href="/manifest.webmanifest" />
        <title>HR Hub</title>
    </head>
    <body>
        <div id="root"></div>
        <script type="module" src="./main.js"></script>
    </body>
</html>
