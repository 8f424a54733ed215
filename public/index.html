<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#FAF3E3" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#11182B" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* The splash: drawn before any script runs, and covered by the first screen. */
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        touch-action: manipulation;
        background: #faf3e3 url('/splash.svg') center / 160px no-repeat;
      }
      #root {
        display: flex;
        /* The hand reaches in from beyond the edge, and a phone would zoom out to show it. */
        overflow: clip;
      }
      /* A hand that drifts on a work screen must not start a pan or a zoom, which takes all fingers. */
      [role='main']:has([role='slider'], [inputmode='none']) {
        touch-action: none;
      }
      /* Kana is spaced for children, so a line breaks at a space and not inside a word. */
      :lang(ja) {
        word-break: keep-all;
      }
      /* A paragraph for parents has no spaces. */
      [role='note'] {
        word-break: normal;
      }
      :focus-visible {
        outline: 3px solid #5b84d6;
        outline-offset: -2px;
      }
      [tabindex='-1'] {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          color-scheme: dark;
          background-color: #11182b;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Abacus Practice needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
