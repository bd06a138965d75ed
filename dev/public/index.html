<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/favicon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #14100d;
        color-scheme: dark;
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* What phones do by themselves: text fields grow, and scroll bars take no room. */
      #root textarea,
      [aria-modal] textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: none;
        -webkit-font-smoothing: antialiased;
        text-rendering: geometricPrecision;
      }
      /* A phone keeps a covered screen's layout. Without it, lists measure their rows as 0 high. */
      :is([aria-hidden='true'], [style*='z-index: -1'])[style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      :focus-visible {
        outline: 2px solid #f6efe6;
        outline-offset: -2px;
        /* Clear of the tab bar and the plus. */
        scroll-margin-block: 24px 150px;
      }
      /* A control's face would hide its ring. */
      [role]:focus-visible > * {
        z-index: -1;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      ::selection {
        background: #f2a54a66;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
