@font-face {
    font-family: 'FontAwesome5Free-Solid';
    src: url('icon-font.ttf');
    font-display: block;
}

html,
body,
#root {
    height: 100%;
    margin: 0;
}

body {
    overflow: hidden;
}

#root {
    display: flex;
}

svg {
    direction: ltr;
    font-family: system-ui, sans-serif;
}

textarea {
    field-sizing: content;
}

input {
    text-overflow: ellipsis;
}
