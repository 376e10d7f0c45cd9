<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- The keyboard shrinks the page, so that a form's docked button stays above it. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>Truffle Notebook</title>
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F7F3E8" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#16140F" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f7f3e8;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #16140f;
        }
      }
      /* The navigator takes a covered screen out of the layout. A list there would measure every
         row as empty, mount them all to fill itself, and lose its place. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* It leaves the other tabs under the open one, where the keyboard would reach them. */
      [style*='z-index: -1'] > [aria-hidden='true'] {
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Truffle Notebook needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
