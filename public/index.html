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
      /* Shown until the app draws, and only if that takes a while. */
      #loading {
        display: grid;
        gap: 12px;
        max-width: 420px;
        margin: auto;
        padding: 24px;
        color: #16140f;
        font:
          15px/1.4 system-ui,
          sans-serif;
        animation: unseen 1s step-end;
      }
      #loading h1 {
        font:
          500 28px Georgia,
          serif;
      }
      @keyframes unseen {
        from {
          visibility: hidden;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #16140f;
        }
        #loading {
          color: #f7f3e8;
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
    <div id="root">
      <div id="loading">
        <h1>Truffle Notebook</h1>
        <p lang="en">Loading. The first time takes a few minutes on a weak signal.</p>
        <p lang="es">Cargando. La primera vez tarda unos minutos con poca cobertura.</p>
        <p lang="fr">
          Chargement. La première fois prend quelques minutes si le réseau est faible.
        </p>
        <p lang="it">Caricamento. La prima volta richiede qualche minuto se c’è poco campo.</p>
      </div>
    </div>
  </body>
</html>
