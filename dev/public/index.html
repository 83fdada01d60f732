<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0b1a1f;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* Text fields on a phone have a tinted caret, and no focus ring or scroll bar. */
      input,
      textarea {
        outline: none;
        caret-color: #14b8a6;
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
