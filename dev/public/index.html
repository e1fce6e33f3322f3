<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Limpid</title>
    <style>
      html {
        height: 100%;
        background: #66777e;
      }
      /* A phone-width frame. The transform keeps fixed-position sheets inside it. */
      body {
        height: 100%;
        max-width: 414px;
        margin: 0 auto;
        overflow: hidden;
        /* As on a phone, only inputs and `selectable` text can be selected. */
        user-select: none;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /*
       * A covered screen or tab keeps its layout on a phone. The browser's stack sets
       * `display: none`, under which FlashList measures rows of no height and renders the whole log.
       */
      [aria-hidden='true'][style*='display: none'],
      [style*='z-index: -1'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
